import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

/** A card of `facts`, each `{ icon, title, detail }` or falsy to omit. */
export default function FactList({ facts }) {
  const styles = useStyles(createStyles);
  const shownFacts = facts.filter(Boolean);
  if (shownFacts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {shownFacts.map(({ icon, title, detail }) => (
        <View key={title} style={styles.row}>
          <View style={styles.disc}>
            <Icon name={icon} color="link" />
          </View>
          <View style={styles.text}>
            <Text variant="name">{title}</Text>
            <Text variant="metadata" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { gap: SPACING.lg },
    row: { flexDirection: 'row', gap: SPACING.md },
    disc: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    text: { flex: 1, gap: 2 },
  });
