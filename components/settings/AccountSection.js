import { useIsOffline } from '../../hooks/useConnectivity';
import { useOwnUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { useSignOut } from '../messages/useSignOut';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

export default function AccountSection() {
  const { handle } = useOwnUser();
  const isOffline = useIsOffline();
  const openScreen = useOpenScreen();
  const signOut = useSignOut();
  return (
    <SettingsSection title="Account">
      <SettingsRow
        icon="log-out-outline"
        title="Sign out"
        description={`Signed in as @${handle}`}
        trailing={null}
        onPress={signOut}
      />
      <SettingsRow
        icon="trash-outline"
        title="Delete account"
        isDestructive
        isDisabled={isOffline}
        onPress={() => openScreen('DeleteAccount')}
      />
    </SettingsSection>
  );
}
