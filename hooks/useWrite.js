import { useEffect, useRef, useState } from 'react';

import { awaitRequest } from '../services/requests';
import { useRuntime } from './useRuntime';

/**
 * Runs a form's write, `performWrite(backend, input)`, one at a time. It then calls
 * `onCommit(input, result)` to update stores, and `onSuccess(input, result)` if the form is still
 * open. A write that timed out may still commit: until it settles, `submit` waits for it in place
 * of writing again, and a late success calls both. `performWrite` must therefore make one request.
 */
export function useWrite(performWrite, { onCommit, onSuccess, onError } = {}) {
  const { backend } = useRuntime();
  const [state, setState] = useState({ isPending: false, error: null });
  const isSubmitting = useRef(false);
  const timedOutRequest = useRef(null);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function succeed(input, result) {
    timedOutRequest.current = null;
    setState({ isPending: false, error: null });
    onCommit?.(input, result);
    if (isMounted.current) onSuccess?.(input, result);
  }

  function fail(error) {
    timedOutRequest.current = error.pendingRequest ?? null;
    setState({ isPending: false, error });
    onError?.(error);
  }

  async function waitForTimedOutRequest() {
    // The callbacks that `write` attached report the outcome; only a new timeout is reported here.
    await awaitRequest(backend, timedOutRequest.current).catch(
      (error) => error.pendingRequest && fail(error),
    );
  }

  async function write(input) {
    let result;
    try {
      result = await performWrite(backend, input);
    } catch (error) {
      error.pendingRequest?.then((lateResult) => succeed(input, lateResult), fail);
      fail(error);
      return;
    }
    succeed(input, result);
  }

  async function submit(input) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setState({ isPending: true, error: null });
    try {
      await (timedOutRequest.current ? waitForTimedOutRequest() : write(input));
    } finally {
      isSubmitting.current = false;
    }
  }

  return { ...state, submit };
}
