import { CONTACT_SECTION, LEGAL_PAGES } from '../shared/legal/pages.js';
import { STYLES } from './styles.js';

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderLink(url, title, className) {
  const classAttribute = className ? ` class="${className}"` : '';
  return `<a${classAttribute} href="${escapeHtml(url)}">${escapeHtml(title)}</a>`;
}

function renderSection({ heading, points }, footerHtml = '') {
  const texts = points.map(escapeHtml);
  const content =
    texts.length === 1
      ? `<p>${texts[0]}</p>`
      : `<ul>${texts.map((text) => `<li>${text}</li>`).join('')}</ul>`;
  return `<section><h2>${escapeHtml(heading)}</h2>${content}${footerHtml}</section>`;
}

/** `rootUrl` is the relative URL of the function's root, whose absolute path depends on the host. */
export function renderPage({ title, summary, sections, appUrl }, { rootUrl, supportEmail }) {
  const footerLinks = Object.entries(LEGAL_PAGES).map(([path, page]) =>
    renderLink(`${rootUrl}${path}`, page.title),
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Foyer</title>
<meta property="og:site_name" content="Foyer">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(summary)}">
<style>${STYLES}</style>
</head>
<body>
<header><div>
${renderLink(rootUrl, 'Foyer', 'wordmark')}
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(summary)}</p>
</div></header>
<main>
${appUrl ? renderLink(appUrl, 'Open in Foyer', 'button') : ''}
${sections.map((section) => renderSection(section)).join('\n')}
${renderSection(CONTACT_SECTION, renderLink(`mailto:${supportEmail}`, supportEmail))}
</main>
<nav aria-label="Legal">${footerLinks.join('')}</nav>
</body>
</html>
`;
}
