import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../constants/layout';
import Text from './Text';
import Touchable from './Touchable';

/** `action` is an optional `{ title, onPress }`, such as "See all". */
export default function SectionHeader({ title, action }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          label={`${action.title}: ${title}`}
          style={styles.action}
          onPress={action.onPress}
        >
          <Text variant="label" color="link">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
