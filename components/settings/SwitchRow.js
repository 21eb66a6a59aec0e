import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '../../hooks/useTheme';
import SettingsRow from './SettingsRow';

/** The whole row is the control, since a native switch is smaller than a touch target. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const palette = usePalette();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: palette.inputBorder, true: palette.primary }}
        thumbColor={palette.onPrimary}
        activeThumbColor={palette.onPrimary}
        ios_backgroundColor={palette.inputBorder}
      />
    </View>
  );
  return (
    <SettingsRow
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
