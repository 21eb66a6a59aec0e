import { StyleSheet, View } from 'react-native';

import { useOwnBlocks } from '../../hooks/safety/useOwnBlocks';
import { useSettings } from '../../hooks/settings/useSettings';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatQuantity } from '../../utils/text';
import QueryState from '../states/QueryState';
import { SkeletonBlock } from '../states/Skeletons';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';

const NOTIFICATION_TYPES = [
  { type: 'follow', title: 'New followers', description: 'Someone follows you' },
  { type: 'comment', title: 'Comments', description: 'Someone comments on your post' },
  { type: 'thank', title: 'Thanks', description: 'Someone thanks you' },
  { type: 'suggestion', title: 'Suggestions', description: 'Someone suggests something to you' },
  { type: 'answer', title: 'Answers', description: 'Someone answers your request' },
  { type: 'message', title: 'Messages', description: 'Someone writes to you' },
];

function NotificationsSkeleton() {
  return NOTIFICATION_TYPES.map(({ type }) => (
    <View key={type} style={styles.skeletonRow}>
      <SkeletonBlock width="36%" height={14} />
      <SkeletonBlock width="62%" />
    </View>
  ));
}

/** The sections whose switches are stored on the server, which applies them. */
export default function PreferenceSections() {
  const { settings, status, error, retry, updateSettings } = useSettings();
  const isOffline = useIsOffline();
  const openScreen = useOpenScreen();
  const blockCount = useOwnBlocks().length;

  function renderNotificationSwitch({ type, ...labels }) {
    const { notifications } = settings;
    return (
      <SwitchRow
        key={type}
        {...labels}
        value={notifications[type] !== false}
        isDisabled={isOffline}
        onChange={(isOn) => updateSettings({ notifications: { ...notifications, [type]: isOn } })}
      />
    );
  }

  return (
    <>
      <SettingsSection title="Notifications">
        {settings ? (
          NOTIFICATION_TYPES.map(renderNotificationSwitch)
        ) : (
          <QueryState
            status={status}
            error={error}
            onRetry={retry}
            skeleton={<NotificationsSkeleton />}
            isCompact
          />
        )}
      </SettingsSection>
      <SettingsSection title="Privacy">
        {settings && (
          <SwitchRow
            title="Only people I follow can message me"
            value={settings.messagePermission === 'following'}
            isDisabled={isOffline}
            onChange={(isOn) =>
              updateSettings({ messagePermission: isOn ? 'following' : 'everyone' })
            }
          />
        )}
        <SettingsRow
          title="Blocked members"
          description={blockCount === 0 ? 'Nobody' : formatQuantity(blockCount, 'member')}
          onPress={() => openScreen('BlockedMembers')}
        />
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { height: 60, justifyContent: 'center', gap: 8 },
});
