import { View } from 'react-native';

import { useEntity, useItem, useUser } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import { getDisplayName } from '../../utils/userLabels';
import { useMessageActions } from './useMessageActions';

const STATE_LABELS = { pending: 'pending', failed: 'not sent' };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Options' }];

function AccessibleMessage({ message, children }) {
  const { userId } = useRuntime();
  const actions = useMessageActions();
  const sender = useUser(message.senderId);
  const item = useItem(message.itemId);
  const list = useEntity('lists', message.listId);
  const senderName = message.senderId === userId ? 'You' : sender && getDisplayName(sender);
  const parts = [senderName, message.text, item?.title, list?.title, STATE_LABELS[message.state]];

  function handleAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') actions.activate(message);
    else actions.showOptions(message);
  }

  return (
    <View
      accessible
      role="listitem"
      aria-label={parts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      {children}
    </View>
  );
}

/**
 * A cell of the chat library's list. The library wraps each message in a control that takes no
 * role or name, so the cell presents the message, with its sender, to screen readers.
 */
export default function MessageCell({ item, style, onLayout, children }) {
  const message = item.metadata?.message;
  return (
    <View style={style} onLayout={onLayout}>
      {message ? <AccessibleMessage message={message}>{children}</AccessibleMessage> : children}
    </View>
  );
}
