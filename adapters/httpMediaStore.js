import { DEFAULT_TIMEOUTS } from '../constants/timeouts';
import { ImageError } from '../utils/imageErrors';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendRequest(method, url, { idToken, body, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = (code, cause) => reject(new ImageError({ code, message: `${method} ${cause}` }));
    request.open(method, url);
    request.responseType = 'json';
    request.timeout = DEFAULT_TIMEOUTS.longRequest;
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    if (body) request.setRequestHeader('Content-Type', 'image/jpeg');
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onerror = () => fail('unavailable', 'request did not reach the server');
    request.ontimeout = () => fail('deadline-exceeded', `exceeded timeout=${request.timeout}`);
    request.onload = () => {
      // A captive portal can answer with any status and a body that is not JSON.
      if (request.response?.result) resolve(request.response.result);
      else if (request.response?.error) reject(new ImageError(request.response.error));
      else fail('unavailable', `response with status ${request.status} has no result`);
    };
    request.send(body);
  });
}

/** The MediaStore that `handleMediaRequest` serves at `imageUrlPrefix`. */
export function createHttpMediaStore({ auth, imageUrlPrefix, readBytes }) {
  function getIdToken() {
    if (auth.currentUser) return auth.currentUser.getIdToken();
    throw new ImageError({ code: 'unauthenticated', message: 'auth.currentUser is null' });
  }

  async function upload(localUri, kind, { onProgress } = {}) {
    const { id } = await sendRequest('POST', `${imageUrlPrefix}?kind=${kind}`, {
      idToken: await getIdToken(),
      body: await readBytes(localUri),
      onProgress,
    });
    onProgress?.(1);
    return { url: `${imageUrlPrefix}${id}.jpg` };
  }

  async function remove(url) {
    // Members write image URLs, and the ID token must reach no other server.
    if (!url.startsWith(imageUrlPrefix)) return;
    await sendRequest('DELETE', url, { idToken: await getIdToken() });
  }

  return { upload, remove };
}
