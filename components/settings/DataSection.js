import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useExportData } from '../../hooks/export/useExportData';
import { useCanWrite } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useOpenScreen } from '../../hooks/useScreens';
import { usePalette } from '../../hooks/useTheme';
import { describeError } from '../../utils/errors';
import FieldError from '../forms/FieldError';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

export default function DataSection() {
  const palette = usePalette();
  const canWrite = useCanWrite();
  const isOffline = useIsOffline();
  const openScreen = useOpenScreen();
  const { submit, isPending, error } = useExportData();
  return (
    <SettingsSection title="Your data">
      <SettingsRow
        icon="download-outline"
        title="Import your library"
        description="From Goodreads or Letterboxd"
        isDisabled={!canWrite}
        onPress={() => openScreen('Import')}
      />
      <View>
        <SettingsRow
          icon="share-outline"
          title="Export my data"
          description="A file of what you’ve added to Foyer"
          trailing={isPending ? <ActivityIndicator aria-hidden color={palette.link} /> : undefined}
          aria-busy={isPending}
          isDisabled={isOffline || isPending}
          onPress={() => submit()}
        />
        <FieldError message={error && describeError(error)} style={styles.error} />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
