import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { POST_KIND_LABELS } from '../../constants/postKinds';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import Touchable from '../Touchable';

export default function KindSelector({ control, onSelect }) {
  const styles = useStyles(createStyles);
  const { field } = useController({ control, name: 'kind' });
  return (
    <View role="radiogroup" aria-label="Kind of post" style={styles.track}>
      {Object.entries(POST_KIND_LABELS).map(([kind, { composeLabel }]) => (
        <Touchable
          key={kind}
          role="radio"
          label={composeLabel}
          aria-checked={kind === field.value}
          style={[styles.segment, kind === field.value && styles.selectedSegment]}
          onPress={() => {
            field.onChange(kind);
            onSelect();
          }}
        >
          <Text
            variant="label"
            color={kind === field.value ? 'onPrimary' : 'link'}
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
          >
            {composeLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    segment: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    selectedSegment: { backgroundColor: palette.primary },
  });
