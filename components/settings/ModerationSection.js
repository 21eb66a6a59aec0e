import { useAccountField } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

/** Renders nothing unless the member is a moderator. */
export default function ModerationSection() {
  const openScreen = useOpenScreen();
  if (useAccountField('role') !== 'moderator') return null;
  return (
    <SettingsSection title="Moderation">
      <SettingsRow
        icon="flag-outline"
        title="Reports"
        description="Review what members have reported"
        onPress={() => openScreen('ReportQueue')}
      />
      <SettingsRow
        icon="ban-outline"
        title="Suspended members"
        onPress={() => openScreen('SuspendedMembers')}
      />
    </SettingsSection>
  );
}
