import { useEffect, useRef, useState } from 'react';

import { removeImage, uploadImage } from '../../services/images';
import { isSelectionError } from '../../utils/imageErrors';
import { useRuntime } from '../useRuntime';

const IDLE_STATE = { progress: null, error: null, retryUri: null };

/** Picks and uploads one image at a time. `progress` runs from 0 to 1, and is null when idle. */
export function useImageUpload(kind, onUploaded) {
  const { adapters } = useRuntime();
  const [{ progress, error, retryUri }, setState] = useState(IDLE_STATE);
  const currentAttempt = useRef(null);

  useEffect(
    () => () => {
      currentAttempt.current = null;
    },
    [],
  );

  async function upload(localUri) {
    const attempt = Symbol(kind);
    currentAttempt.current = attempt;
    const isCurrent = () => currentAttempt.current === attempt;
    const showState = (state) => isCurrent() && setState({ ...IDLE_STATE, ...state });
    showState({ progress: 0 });
    try {
      const image = await uploadImage(adapters, localUri, kind, (fraction) =>
        showState({ progress: fraction }),
      );
      if (isCurrent()) onUploaded(image);
      else removeImage(adapters.mediaStore, image);
      showState(IDLE_STATE);
    } catch (uploadError) {
      showState({ error: uploadError, retryUri: isSelectionError(uploadError) ? null : localUri });
    }
  }

  async function pick() {
    try {
      const localUri = await adapters.imagePicker.pickImage();
      if (localUri) await upload(localUri);
    } catch (pickError) {
      setState({ ...IDLE_STATE, error: pickError });
    }
  }

  function cancel() {
    currentAttempt.current = null;
    setState(IDLE_STATE);
  }

  return { progress, error, pick, cancel, retry: retryUri && (() => upload(retryUri)) };
}
