import { HttpsError } from 'firebase-functions/https';

import {
  createNotFoundError,
  createRefusal,
  requireMember,
  requireWriter,
} from '../runtime/requests.js';
import { recordWrite } from '../safety/countWrite.js';
import { findUploadProblem } from '../shared/images.js';
import { getImageRef, storeImage } from './storedImages.js';

const IMAGE_PATH_PATTERN = /^\/([0-9a-f-]{36})\.jpg$/;
const IMAGE_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=31536000, immutable',
  'X-Content-Type-Options': 'nosniff',
};

function parseImageId({ path }) {
  const imageId = IMAGE_PATH_PATTERN.exec(path)?.[1];
  if (!imageId) throw createNotFoundError('path', path);
  return imageId;
}

/** Returns the caller in the form of a callable's request. */
async function authenticateRequest({ auth }, { headers }) {
  const idToken = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
  const token = idToken && (await auth.verifyIdToken(idToken).catch(() => null));
  if (!token) throw new HttpsError('unauthenticated', 'Authorization must hold a valid ID token');
  return { auth: { uid: token.uid, token } };
}

async function serveImage({ firestore }, request, response) {
  const imageId = parseImageId(request);
  const image = await getImageRef(firestore, imageId).get();
  if (!image.exists) throw createNotFoundError('imageId', imageId);
  response.set(IMAGE_HEADERS).send(image.get('bytes'));
}

async function uploadImage(context, request, response) {
  const account = await requireWriter(context, await authenticateRequest(context, request));
  const { kind } = request.query;
  const bytes = request.rawBody ?? Buffer.alloc(0);
  const problem = findUploadProblem(bytes, kind);
  if (problem) throw createRefusal('invalid-argument', problem.reason, problem.message);

  await recordWrite(context, account.id);
  const id = await storeImage(context, { uploaderId: account.id, kind, bytes });
  response.status(201).json({ result: { id } });
}

/** Removing a missing image succeeds, so that the request can be repeated. */
async function removeImage(context, request, response) {
  const account = await requireMember(context, await authenticateRequest(context, request));
  const ref = getImageRef(context.firestore, parseImageId(request));
  const [image] = await context.firestore.getAll(ref, { fieldMask: ['uploaderId'] });
  if (image.exists && image.get('uploaderId') !== account.id) {
    throw new HttpsError('permission-denied', `image ${ref.id} has another uploader`);
  }
  await ref.delete();
  response.json({ result: {} });
}

const METHOD_HANDLERS = {
  GET: serveImage,
  HEAD: serveImage,
  POST: uploadImage,
  DELETE: removeImage,
};

/** Serves `POST /?kind=`, `GET /<id>.jpg` and `DELETE /<id>.jpg`. */
export async function handleMediaRequest(context, request, response) {
  const handleMethod = METHOD_HANDLERS[request.method];
  if (!handleMethod) {
    response.status(405).set('Allow', Object.keys(METHOD_HANDLERS).join(', ')).end();
    return;
  }
  try {
    await handleMethod(context, request, response);
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    const { code, message, details, httpErrorCode } = error;
    response.status(httpErrorCode.status).json({ error: { code, message, ...details } });
  }
}
