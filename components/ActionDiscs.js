import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { CHROME_FONT_SCALE } from '../constants/typography';
import { useStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of labelled round buttons. Each action is `{ icon, title, onPress, isDisabled? }`. */
export default function ActionDiscs({ actions }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {actions.map(({ icon, title, onPress, isDisabled }) => (
        <Touchable
          key={title}
          label={title}
          isDisabled={isDisabled}
          style={styles.action}
          onPress={onPress}
        >
          <View style={styles.disc}>
            <Icon name={icon} size={22} color="link" />
          </View>
          <Text variant="chip" maxFontSizeMultiplier={CHROME_FONT_SCALE} style={styles.title}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    action: { flex: 1, alignItems: 'center', gap: SPACING.xs + 2 },
    disc: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    title: { textAlign: 'center' },
  });
