import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextInput from './TextInput';

export default function SearchField({ value, onChangeText, ...inputProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      <Icon name="search" size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.surface,
    },
    input: { flex: 1, minHeight: 46 },
  });
