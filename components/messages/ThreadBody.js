import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useThread } from '../../hooks/messages/useThread';
import EmptyState from '../states/EmptyState';
import QueryState from '../states/QueryState';
import { SkeletonBlock } from '../states/Skeletons';
import MessageList from './MessageList';

const SKELETON_WIDTHS = ['62%', '44%', '70%', '52%'];

function ThreadSkeleton() {
  return SKELETON_WIDTHS.map((width, index) => (
    <View key={width} style={[styles.skeletonRow, index % 2 === 1 && styles.ownSkeletonRow]}>
      <SkeletonBlock width={width} height={TOUCH_TARGET} radius={RADIUS.card} />
    </View>
  ));
}

/** The messages exchanged with `otherUserId`, or the reason why there are none to show. */
export default function ThreadBody({ otherUserId }) {
  const thread = useThread(otherUserId);
  const { rows, status, error, retry } = thread;
  if (rows.length > 0) return <MessageList thread={thread} />;
  return (
    <ScrollView contentContainerStyle={styles.state} keyboardDismissMode="on-drag">
      {status === 'ready' ? (
        <EmptyState
          isCompact
          icon="chatbubble-ellipses-outline"
          title="Say hello"
          message="Write a message, or pass on something you think they’ll love."
        />
      ) : (
        <QueryState
          isCompact
          status={status}
          error={error}
          onRetry={retry}
          skeleton={<ThreadSkeleton />}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
  skeletonRow: { marginBottom: SPACING.md },
  ownSkeletonRow: { alignItems: 'flex-end' },
});
