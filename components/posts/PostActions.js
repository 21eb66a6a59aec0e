import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useSendAttachment } from '../../hooks/messages/useSendAttachment';
import { formatCount, formatQuantity } from '../../utils/text';
import Chip from '../Chip';
import IconButton from '../IconButton';
import SaveButton from '../items/SaveButton';
import ThankButton from './ThankButton';

function SendButton({ item }) {
  const sendAttachment = useSendAttachment();
  return (
    <IconButton
      icon="paper-plane-outline"
      label={`Send ${item.title}`}
      onPress={() => sendAttachment({ itemId: item.id })}
    />
  );
}

/** `onOpenComments` and `onOpenAnswers` are called by the two counts; the second is optional. */
export default function PostActions({ post, item, onOpenComments, onOpenAnswers }) {
  return (
    <View style={styles.row}>
      <ThankButton targetType="post" targetId={post.id} />
      <Chip
        icon="chatbubble-outline"
        variant="quiet"
        title={formatCount(post.commentCount)}
        label={formatQuantity(post.commentCount, 'comment')}
        onPress={onOpenComments}
      />
      {post.kind === 'request' && onOpenAnswers && (
        <Chip
          icon="gift-outline"
          variant="quiet"
          title={formatQuantity(post.answerCount, 'answer')}
          onPress={onOpenAnswers}
        />
      )}
      {item && (
        <View style={styles.itemActions}>
          <SendButton item={item} />
          <SaveButton item={item} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginVertical: -SPACING.xs,
  },
  itemActions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACING.md },
});
