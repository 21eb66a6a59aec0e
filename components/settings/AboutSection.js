import { useContactSupport } from '../../hooks/useContactSupport';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const LEGAL_PAGES = [
  { page: 'rules', icon: 'people-outline', title: 'Community rules' },
  { page: 'privacy', icon: 'lock-closed-outline', title: 'Privacy policy' },
  { page: 'terms', icon: 'document-text-outline', title: 'Terms of use' },
];

export default function AboutSection() {
  const { config } = useRuntime();
  const openScreen = useOpenScreen();
  const contactSupport = useContactSupport();

  return (
    <SettingsSection title="About Foyer">
      {LEGAL_PAGES.map(({ page, ...labels }) => (
        <SettingsRow key={page} {...labels} onPress={() => openScreen('Legal', { page })} />
      ))}
      <SettingsRow
        icon="mail-outline"
        title="Contact support"
        description={config.supportEmail}
        onPress={contactSupport}
      />
    </SettingsSection>
  );
}
