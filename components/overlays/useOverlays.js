import { useMemo } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import ConfirmDialog from './ConfirmDialog';
import MenuSheet from './MenuSheet';

export function useOverlays() {
  const { openLayer, showToast } = useRuntime().overlays;
  return useMemo(
    () => ({
      openLayer,
      showToast,
      /** Takes ConfirmDialog's props, and resolves with the member's answer. */
      confirmAction: async (props) =>
        Boolean(await openLayer((close) => <ConfirmDialog {...props} onClose={close} />)),
      /** Each action is `{ icon, title, onPress, isDestructive?, isDisabled? }`, or falsy to omit. */
      showMenu: (title, actions) =>
        openLayer((close) => (
          <MenuSheet title={title} actions={actions.filter(Boolean)} onClose={close} />
        )),
    }),
    [openLayer, showToast],
  );
}
