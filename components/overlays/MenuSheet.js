import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Sheet from './Sheet';

export default function MenuSheet({ title, actions, onClose }) {
  const styles = useStyles(createStyles);

  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {actions.map((action) => (
        <Touchable
          key={action.title}
          label={action.title}
          isDisabled={action.isDisabled}
          style={styles.row}
          onPress={() => selectAction(action)}
        >
          <View style={styles.disc}>
            <Icon name={action.icon} color={action.isDestructive ? 'error' : 'link'} />
          </View>
          <Text variant="name" color={action.isDestructive ? 'error' : 'text'} style={styles.title}>
            {action.title}
          </Text>
        </Touchable>
      ))}
    </Sheet>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    disc: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    title: { flex: 1, fontWeight: '500' },
  });
