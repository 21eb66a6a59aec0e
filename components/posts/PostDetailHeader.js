import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useLoadThankFlag } from '../../hooks/posts/useLoadThankFlag';
import { useCanWrite } from '../../hooks/useAccount';
import { useItem } from '../../hooks/useEntities';
import { useRuntime } from '../../hooks/useRuntime';
import { useOpenForResult, useOpenScreen } from '../../hooks/useScreens';
import Button from '../Button';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import AnswerSection from './AnswerSection';
import PostActions from './PostActions';
import PostContent from './PostContent';

function AnswerButton({ requestId }) {
  const canWrite = useCanWrite();
  const openForResult = useOpenForResult();
  const openScreen = useOpenScreen();

  async function composeAnswer() {
    const itemId = await openForResult('ItemPicker');
    if (itemId) openScreen('Compose', { answersRequestId: requestId, itemId });
  }

  return (
    <Button
      title="Suggest something"
      icon="gift-outline"
      isDisabled={!canWrite}
      onPress={composeAnswer}
    />
  );
}

/** Everything on Post detail above the comments. */
export default function PostDetailHeader({ post, onComment }) {
  const item = useItem(post.itemId);
  const isRequest = post.kind === 'request';
  const isOwn = useRuntime().userId === post.authorId;
  useLoadThankFlag(post);
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <PostContent post={post} item={item} />
        {isRequest && !isOwn && <AnswerButton requestId={post.id} />}
        <PostActions post={post} item={item} onOpenComments={onComment} />
      </Card>
      {isRequest && <AnswerSection request={post} />}
      <SectionHeader title="Comments" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  card: { gap: SPACING.md },
});
