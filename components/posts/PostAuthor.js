import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useUser } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { formatAge } from '../../utils/dates';
import UserSummary from '../people/UserSummary';
import { UserRowSkeleton } from '../states/Skeletons';
import Touchable from '../Touchable';
import KindTag from './KindTag';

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
      <KindTag kind={post.kind} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  author: { flex: 1 },
});
