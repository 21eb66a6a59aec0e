/** Reads the `blob:` and `data:` URIs that stand for files in the browser preview and in tests. */
export async function fetchBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}
