import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useWrite } from '../../hooks/useWrite';
import { setBlocked } from '../../services/safety';
import { describeError } from '../../utils/errors';
import Button from '../Button';
import FieldError from '../forms/FieldError';
import Icon from '../Icon';
import Sheet from '../overlays/Sheet';
import SwitchRow from '../settings/SwitchRow';
import Text from '../Text';

const EFFECTS = [
  { icon: 'eye-off-outline', text: 'You won’t see each other’s posts, comments or lists.' },
  { icon: 'chatbubbles-outline', text: 'Neither of you can message or suggest to the other.' },
  { icon: 'person-remove-outline', text: 'Follows between you end, even if you unblock later.' },
  { icon: 'notifications-off-outline', text: 'They aren’t notified. You can unblock in Settings.' },
];

/** Closes with `{ shouldReport }` once the block is stored. */
export default function BlockSheet({ userId, name, onClose }) {
  const isOffline = useIsOffline();
  const [shouldReport, setShouldReport] = useState(false);
  const { submit, isPending, error } = useWrite((backend) => setBlocked(backend, userId, true), {
    onSuccess: (choices) => onClose(choices),
  });
  const footer = (
    <>
      <FieldError message={error && describeError(error)} />
      <Button
        title="Block"
        variant="destructive"
        isPending={isPending}
        isDisabled={isOffline}
        onPress={() => submit({ shouldReport })}
      />
    </>
  );
  return (
    <Sheet title={`Block ${name}?`} footer={footer} onClose={onClose}>
      {EFFECTS.map(({ icon, text }) => (
        <View key={icon} style={styles.effect}>
          <Icon name={icon} size={22} color="link" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
      <SwitchRow
        title="Also report"
        description="Ask a moderator to look at this member"
        value={shouldReport}
        isDisabled={isPending}
        onChange={setShouldReport}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 6 },
  text: { flex: 1 },
});
