import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Button from '../Button';

export default function NewPostsPill({ onPress }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.anchor}>
      <Button title="New posts" icon="arrow-up" size="pill" style={styles.pill} onPress={onPress} />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    anchor: { position: 'absolute', top: SPACING.md, alignSelf: 'center' },
    pill: { boxShadow: palette.raisedShadow },
  });
