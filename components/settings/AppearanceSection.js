import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/layout';
import { useRuntime } from '../../hooks/useRuntime';
import ChipGroup from '../ChipGroup';
import SettingsSection from './SettingsSection';

const APPEARANCES = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export default function AppearanceSection() {
  const { session } = useRuntime();
  const appearance = useStore(session, (state) => state.appearance);
  return (
    <SettingsSection title="Appearance" style={styles.card}>
      <ChipGroup
        label="Appearance"
        options={APPEARANCES}
        value={appearance}
        isWrapped
        onChange={(value) => session.setState({ appearance: value })}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
