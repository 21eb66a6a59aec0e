import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAnswers } from '../../hooks/posts/useAnswers';
import { useIsOffline } from '../../hooks/useConnectivity';
import Button from '../Button';
import SectionHeader from '../SectionHeader';
import QueryState from '../states/QueryState';
import { ItemRowSkeleton } from '../states/Skeletons';
import Text from '../Text';
import AnswerCard from './AnswerCard';

function AnswerFooter({ answers: { rows, status, error, hasMore, isFetching, loadMore, retry } }) {
  const isOffline = useIsOffline();
  if (status !== 'ready' || error) {
    return (
      <QueryState
        status={status === 'ready' ? 'error' : status}
        error={error}
        onRetry={retry}
        skeleton={<ItemRowSkeleton />}
        isCompact
      />
    );
  }
  if (hasMore) {
    return (
      <Button
        title="Show more suggestions"
        variant="tinted"
        isPending={isFetching}
        isDisabled={isOffline}
        onPress={loadMore}
      />
    );
  }
  return rows.length === 0 && <Text color="textSecondary">No suggestions yet.</Text>;
}

export default function AnswerSection({ request }) {
  const answers = useAnswers(request);
  return (
    <View>
      <SectionHeader title="Suggestions" />
      <View style={styles.answers}>
        {answers.rows.map((postId) => (
          <AnswerCard key={postId} postId={postId} />
        ))}
        <AnswerFooter answers={answers} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.md },
});
