import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useCanWrite } from '../../hooks/useAccount';
import { useStyles } from '../../hooks/useTheme';
import { isolateText } from '../../utils/text';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** `text` is the search that the editor starts from. */
export default function CreateItemRow({ text, onPress }) {
  const styles = useStyles(createStyles);
  const canWrite = useCanWrite();
  return (
    <Touchable label="Create new item" isDisabled={!canWrite} style={styles.row} onPress={onPress}>
      <View style={styles.disc}>
        <Icon name="add" size={24} color="link" />
      </View>
      <View style={styles.text}>
        <Text variant="name" color="link">
          Create new item
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={2}>
          {text ? `Add “${isolateText(text)}” to Foyer` : 'Add what isn’t on Foyer yet'}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      marginBottom: SPACING.md,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.inputBorder,
    },
    disc: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    text: { flex: 1 },
  });
