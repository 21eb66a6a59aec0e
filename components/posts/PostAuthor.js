import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatAge } from '../../utils/dates';
import UserSummary from '../people/UserSummary';
import { UserRowSkeleton } from '../states/Skeletons';
import Tag from '../Tag';
import Touchable from '../Touchable';

const KIND_TAGS = {
  suggestion: { icon: 'gift-outline', title: 'Suggests' },
  request: { icon: 'help-circle-outline', title: 'Asks' },
};

export default function PostAuthor({ post }) {
  const author = useUser(post.authorId);
  const openScreen = useOpenScreen();
  if (!author) return <UserRowSkeleton />;

  const detail = formatAge(post.createdAt) + (post.status === 'edited' ? ' · edited' : '');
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
      {KIND_TAGS[post.kind] && <Tag {...KIND_TAGS[post.kind]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  author: { flex: 1 },
});
