import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { createDocumentId } from '../services/documents';
import { useRuntime } from './useRuntime';

/** Returns a function that pushes a screen, even above another screen of the same name. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => navigation.dispatch(StackActions.push(name, params)),
    [navigation],
  );
}

/** Like `useOpenScreen`; the function resolves with the screen's result, or null on cancel. */
export function useOpenForResult() {
  const { backend, screenResults } = useRuntime();
  const openScreen = useOpenScreen();
  return (name, params) =>
    new Promise((resolve) => {
      const resultId = createDocumentId(backend);
      screenResults.set(resultId, resolve);
      openScreen(name, { ...params, resultId });
    });
}

/** For a screen opened with `useOpenForResult`: `finish(result)` closes it and reports `result`. */
export function useScreenResult() {
  const { screenResults } = useRuntime();
  const navigation = useNavigation();
  const resultId = useRoute().params?.resultId;

  useEffect(
    () => () => {
      screenResults.get(resultId)?.(null);
      screenResults.delete(resultId);
    },
    [screenResults, resultId],
  );

  const finish = useCallback(
    (result) => {
      navigation.goBack();
      screenResults.get(resultId)?.(result);
    },
    [navigation, screenResults, resultId],
  );

  return { isAwaited: resultId !== undefined, finish };
}
