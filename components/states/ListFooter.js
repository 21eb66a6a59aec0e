import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useConnectivity';
import { usePalette } from '../../hooks/useTheme';
import { describeError } from '../../utils/errors';
import Button from '../Button';
import Text from '../Text';

/** Ends a list that has rows: more is loading, loading failed, or there is no more. */
export default function ListFooter({ query, endMessage }) {
  const palette = usePalette();
  const isOffline = useIsOffline();
  const hasFailed = Boolean(query.error) && !isOffline;

  function getMessage() {
    if (hasFailed) return describeError(query.error);
    if (!query.hasMore) return endMessage;
    return isOffline ? 'Reconnect to see more.' : null;
  }

  const message = getMessage();
  if (!message && !query.hasMore) return null;
  return (
    <View style={styles.footer}>
      {message ? (
        <Text variant="metadata" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      ) : (
        <ActivityIndicator aria-label="Loading more" color={palette.link} />
      )}
      {hasFailed && (
        <Button title="Retry" variant="tinted" size="pill" onPress={() => query.retry()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  message: { textAlign: 'center' },
});
