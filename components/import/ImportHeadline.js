import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useStyles } from '../../hooks/useTheme';
import ItemCover from '../items/ItemCover';
import Text from '../Text';

const CENTER_COVER_WIDTH = 104;
const COVER_WIDTH_STEP = 14;
const COVER_SPACING = 52;
// Drawn from the outside in, so that the first work lies on top.
const COVER_SLOTS = [-2, 2, -1, 1, 0];

/** A title and a message, below the covers of up to five of the export's `works`. */
export default function ImportHeadline({ works = [], title, message }) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactWindow();
  const covers = works.map((work, index) => ({ work, slot: COVER_SLOTS.at(-1 - index) })).reverse();
  return (
    <View style={styles.headline}>
      {covers.length > 0 && !isCompact && (
        <View style={styles.covers}>
          {covers.map(({ work, slot }) => (
            <ItemCover
              key={slot}
              item={{ ...work, id: work.externalId ?? work.title, type: 'work' }}
              width={CENTER_COVER_WIDTH - Math.abs(slot) * COVER_WIDTH_STEP}
              style={[styles.cover, { transform: [{ translateX: slot * COVER_SPACING }] }]}
            />
          ))}
        </View>
      )}
      <Text role="heading" aria-live="polite" variant="hero" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    headline: { gap: SPACING.xs, paddingVertical: SPACING.xs },
    covers: {
      height: CENTER_COVER_WIDTH * 1.5,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: SPACING.lg,
    },
    cover: { position: 'absolute', boxShadow: palette.raisedShadow },
    centered: { textAlign: 'center' },
  });
