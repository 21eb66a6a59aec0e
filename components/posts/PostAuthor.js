import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { POST_KIND_LABELS } from '../../constants/postKinds';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatAge } from '../../utils/dates';
import UserSummary from '../people/UserSummary';
import { UserRowSkeleton } from '../states/Skeletons';
import Tag from '../Tag';
import Touchable from '../Touchable';

export default function PostAuthor({ post }) {
  const author = useUser(post.authorId);
  const openScreen = useOpenScreen();
  if (!author) return <UserRowSkeleton />;

  const detail = formatAge(post.createdAt) + (post.status === 'edited' ? ' · edited' : '');
  const { tag } = POST_KIND_LABELS[post.kind];
  const summary = <UserSummary user={author} detail={detail} />;
  return (
    <View style={styles.row}>
      <View style={styles.author}>
        {author.deletedAt ? (
          summary
        ) : (
          <Touchable
            label={`${author.displayName}, @${author.handle}, ${detail}`}
            onPress={() => openScreen('Profile', { userId: author.id })}
          >
            {summary}
          </Touchable>
        )}
      </View>
      {tag && <Tag {...tag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  author: { flex: 1 },
});
