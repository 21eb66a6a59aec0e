// The colours are those of the app's light and dark palettes.
export const STYLES = `
:root { color-scheme: light dark; --background: #f5f1ff; --surface: #fff; --header: #6c4df4;
  --text: #1f1845; --secondary: #666294; --divider: #e4dfff; --link: #5333e0; --button: #5333e0; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0f0b26; --surface: #1c1638; --header: #3b279e; --text: #f5f1ff;
    --secondary: #b5b1e0; --divider: #2b2554; --link: #a78eff; --button: #6c4df4; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.55 system-ui, sans-serif; }
header { color: #fff; border-radius: 0 0 24px 24px;
  background: radial-gradient(circle at 95% -20px, #0f0b261a 150px, #0000 151px), var(--header); }
header > div, main, nav { max-width: 42rem; margin: auto; padding: 20px; }
h1, h2, .wordmark { font-family: ui-serif, Georgia, serif; font-weight: 600; line-height: 1.2; }
h1 { margin: 28px 0 12px; text-wrap: balance; font-size: clamp(1.9rem, 7vw, 2.6rem); }
h2 { margin: 0 0 12px; font-size: 1.3rem; }
header p { margin: 0 0 12px; font-size: 1.1rem; }
a { color: var(--link); }
.wordmark { display: inline-block; padding: 8px 0; color: #fff; font-size: 1.5rem;
  text-decoration: none; }
main { display: grid; gap: 16px; }
section { padding: 20px; border: 1px solid var(--divider); border-radius: 20px;
  background: var(--surface); }
section p { margin: 0 0 8px; }
ul { display: grid; gap: 10px; margin: 0; padding-left: 18px; }
li::marker { color: var(--link); }
.button { display: block; padding: 15px; border-radius: 14px; background: var(--button);
  color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding-top: 0; }
nav a { padding: 11px 0; color: var(--secondary); font-size: 0.9rem; }
`;
