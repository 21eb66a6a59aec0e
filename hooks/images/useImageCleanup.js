import { useEffect, useState } from 'react';

import { createImageDraft } from '../../stores/imageDraft';
import { useRuntime } from '../useRuntime';

/**
 * Removes a form's replaced and abandoned images when the form closes. `image` is the value of its
 * ImageField, which on the first render must be the stored document's image, or null.
 *
 * Pass the request that saves the form through the returned function:
 *
 *     const trackSave = useImageCleanup(image);
 *     useWrite((backend, values) => trackSave(updateProfile(backend, values)));
 */
export function useImageCleanup(image) {
  const { mediaStore } = useRuntime().adapters;
  const [draft] = useState(() => createImageDraft(mediaStore, image));
  useEffect(() => draft.setImage(image), [draft, image]);
  useEffect(() => () => void draft.removeUnsavedImages(), [draft]);
  return draft.trackSave;
}
