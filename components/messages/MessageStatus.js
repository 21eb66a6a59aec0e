import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const STATUSES = {
  pending: { icon: 'time-outline', label: 'Pending' },
  sent: { icon: 'checkmark', label: 'Sent' },
};

function FailureControls({ message, actions }) {
  return (
    <>
      {message.refusalText !== null && (
        <Text role="alert" variant="caption" color="error" style={styles.refusal}>
          {message.refusalText}
        </Text>
      )}
      <View style={styles.controls}>
        <Touchable label="Discard" style={styles.control} onPress={() => actions.discard(message)}>
          <Text variant="chip" color="textSecondary">
            Discard
          </Text>
        </Touchable>
        <Touchable
          label="Tap to retry"
          style={styles.control}
          onPress={() => actions.retry(message)}
        >
          <Icon name="alert-circle" size={15} color="error" />
          <Text variant="chip" color="error">
            Tap to retry
          </Text>
        </Touchable>
      </View>
    </>
  );
}

/** The line below one of the member's own messages. */
export default function MessageStatus({ message, actions }) {
  if (message.state === 'failed') return <FailureControls message={message} actions={actions} />;
  const { icon, label } = STATUSES[message.state];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  refusal: { textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
  },
  control: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
