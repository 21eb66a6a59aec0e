import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from '../overlays/useOverlays';

/** Asks before a screen with edits closes. Call the returned function before leaving on success. */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const { confirmAction } = useOverlays();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered here won’t be kept.',
        confirmTitle: 'Discard',
        cancelTitle: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
