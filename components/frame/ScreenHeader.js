import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';
import BackButton from './BackButton';

/** `backKind` is `back`, `close` or `none`. `title` is a string or an element. */
export default function ScreenHeader({
  title,
  titleVariant = 'header',
  backKind = 'back',
  actions,
  accessory,
}) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(top, SPACING.md) + SPACING.xs }]}>
      <View style={styles.ornament} />
      <View style={styles.row}>
        {backKind !== 'none' && <BackButton kind={backKind} />}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={titleVariant}
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={CHROME_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {accessory}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    header: {
      gap: SPACING.md,
      paddingHorizontal: GUTTER,
      paddingBottom: SPACING.lg,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
      backgroundColor: palette.header,
      overflow: 'hidden',
    },
    ornament: {
      position: 'absolute',
      top: -140,
      right: -70,
      width: 240,
      height: 240,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.headerOrnament,
    },
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
  });
