import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { useAccountField, useWriteRestriction } from '../../hooks/useAccount';
import { describeWriteRateLimit } from '../../utils/errors';
import Notice from '../states/Notice';

/** Says why write actions are disabled. */
export default function RestrictionBanner({ offlineMessage = 'Offline' }) {
  const restriction = useWriteRestriction();
  const suspensionReason = useAccountField('suspensionReason');
  const writeBlockedUntil = useAccountField('writeBlockedUntil');
  if (restriction === null) return null;

  const notices = {
    offline: () => ({ icon: 'cloud-offline-outline', message: offlineMessage }),
    suspended: () => ({
      icon: 'ban-outline',
      message: `Your account is suspended, so you can read but not write. Reason: ${suspensionReason}`,
    }),
    'rate-limited': () => ({
      icon: 'time-outline',
      message: describeWriteRateLimit(writeBlockedUntil),
    }),
  };
  return <Notice {...notices[restriction]()} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: SPACING.md, marginBottom: SPACING.xs },
});
