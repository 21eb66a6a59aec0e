import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount, formatQuantity } from '../../utils/text';
import Chip from '../Chip';
import SaveButton from '../items/SaveButton';
import ThankButton from './ThankButton';

export default function PostActions({ post, item, onOpenComments }) {
  return (
    <View style={styles.row}>
      <ThankButton postId={post.id} />
      <Chip
        icon="chatbubble-outline"
        variant="quiet"
        title={formatCount(post.commentCount)}
        label={formatQuantity(post.commentCount, 'comment')}
        onPress={onOpenComments}
      />
      {item && (
        <View style={styles.itemActions}>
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
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  itemActions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -10 },
});
