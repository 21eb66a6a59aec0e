import { removeImage } from '../services/images';

/** Records every image that one form has held, and which of them the stored document refers to. */
export function createImageDraft(mediaStore, initialImage) {
  const imagesByUrl = new Map();
  const saveOutcomes = [];
  let currentImage;
  let savedImage = initialImage;

  function setImage(image) {
    currentImage = image;
    if (image) imagesByUrl.set(image.url, image);
  }

  /** Returns `request`, which must store the current image. */
  function trackSave(request) {
    const image = currentImage;
    const outcome = request
      // A write that timed out may still commit.
      .catch((error) => error.pendingRequest ?? Promise.reject(error))
      .then(() => {
        savedImage = image;
      });
    saveOutcomes.push(Promise.allSettled([outcome]));
    return request;
  }

  async function removeUnsavedImages() {
    await Promise.all(saveOutcomes);
    const unsavedImages = [...imagesByUrl.values()].filter(({ url }) => url !== savedImage?.url);
    await Promise.all(unsavedImages.map((image) => removeImage(mediaStore, image)));
  }

  setImage(initialImage);
  return { setImage, trackSave, removeUnsavedImages };
}
