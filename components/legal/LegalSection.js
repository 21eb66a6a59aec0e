import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Card from '../Card';
import Text from '../Text';

export default function LegalSection({ section, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {section.heading}
      </Text>
      {section.points.map((point) => (
        <View key={point} style={styles.point}>
          {section.points.length > 1 && <View style={styles.bullet} />}
          <Text selectable style={styles.pointText}>
            {point}
          </Text>
        </View>
      ))}
      {children}
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: { gap: SPACING.md },
    point: { flexDirection: 'row', gap: SPACING.md },
    bullet: {
      width: 6,
      height: 6,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.link,
    },
    pointText: { flex: 1 },
  });
