import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../constants/layout';
import { CHROME_FONT_SCALE } from '../constants/typography';
import { useStyles } from '../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

/** `options` are `{ value, label }`. */
export default function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(option.value)}
          >
            <Text
              color={isSelected ? 'link' : 'textSecondary'}
              maxFontSizeMultiplier={CHROME_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.divider },
    tab: {
      flexGrow: 1,
      minWidth: '25%',
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      marginBottom: -1,
      borderBottomWidth: 3,
      borderColor: 'transparent',
    },
    selectedTab: { borderColor: palette.link },
    label: { fontWeight: '600' },
  });
