import { uploadImage } from '../../services/images';
import { createImageDraft } from '../../stores/imageDraft';
import { TimeoutError } from '../../utils/errors';
import { createStubImagePicker } from '../support/images';

const STORED_IMAGE = { url: 'stored', thumbnailUrl: 'stored-thumbnail' };
const NEW_IMAGE = { url: 'new', thumbnailUrl: 'new-thumbnail' };

/** Opens a form on STORED_IMAGE, runs `editForm(draft)`, closes it, and returns the removed URLs. */
async function getRemovedUrls(editForm) {
  const remove = jest.fn();
  const draft = createImageDraft({ remove }, STORED_IMAGE);
  editForm(draft);
  await draft.removeUnsavedImages();
  return remove.mock.calls.flat();
}

function saveImage(image, request) {
  return (draft) => {
    draft.setImage(image);
    draft.trackSave(request);
  };
}

test('an untouched form removes nothing', async () => {
  expect(await getRemovedUrls(() => {})).toEqual([]);
});

test('a discarded form removes its upload and keeps the stored image', async () => {
  const removedUrls = await getRemovedUrls((draft) => draft.setImage(NEW_IMAGE));

  expect(removedUrls).toEqual(Object.values(NEW_IMAGE));
});

test.each([
  ['replaces', NEW_IMAGE],
  ['clears', null],
])('a save that %s the image removes the stored one', async (_, image) => {
  const removedUrls = await getRemovedUrls(saveImage(image, Promise.resolve()));

  expect(removedUrls).toEqual(Object.values(STORED_IMAGE));
});

test('a refused save keeps the stored image', async () => {
  const request = Promise.reject(new Error('permission-denied'));

  expect(await getRemovedUrls(saveImage(NEW_IMAGE, request))).toEqual(Object.values(NEW_IMAGE));
});

test('a save that times out and commits after the form closed keeps its image', async () => {
  const request = Promise.reject(new TimeoutError(1, new Promise(setImmediate)));

  expect(await getRemovedUrls(saveImage(NEW_IMAGE, request))).toEqual(Object.values(STORED_IMAGE));
});

test('a failed upload removes the thumbnail that preceded it', async () => {
  const upload = jest.fn().mockResolvedValueOnce({ url: 'thumbnail' });
  upload.mockRejectedValueOnce(new Error('unavailable'));
  const adapters = {
    imagePicker: createStubImagePicker(),
    mediaStore: { upload, remove: jest.fn() },
  };

  await expect(uploadImage(adapters, 'photo.jpg', 'item')).rejects.toThrow('unavailable');

  expect(adapters.mediaStore.remove.mock.calls).toEqual([['thumbnail']]);
});
