import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import { formatCount } from '../../utils/text';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';
import Avatar from './Avatar';

function FollowCount({ userId, relation, count, noun }) {
  const styles = useStyles(createStyles);
  const openScreen = useOpenScreen();
  return (
    <Touchable
      label={`${formatCount(count)} ${noun}`}
      style={styles.count}
      onPress={() => openScreen('FollowList', { userId, relation })}
    >
      <Text variant="metadata" color="textSecondary">
        <Text variant="name">{formatCount(count)}</Text> {noun}
      </Text>
    </Touchable>
  );
}

function ArtistChip({ artistId }) {
  const styles = useStyles(createStyles);
  const artist = useItem(artistId);
  const openScreen = useOpenScreen();
  if (!artist) return null;
  return (
    <Touchable
      label={artist.title}
      style={styles.artist}
      onPress={() => openScreen('Item', { itemId: artistId })}
    >
      <Tag icon="sparkles-outline" title={artist.title} />
    </Touchable>
  );
}

export default function ProfileHeader({ user }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <View style={styles.ring}>
          <Avatar user={user} size={AVATAR_SIZE.large} />
        </View>
        <View style={styles.summary}>
          <Text role="heading" variant="heading" style={styles.name}>
            {user.displayName}
          </Text>
          <View style={styles.counts}>
            <FollowCount
              userId={user.id}
              relation="followers"
              count={user.followerCount}
              noun={user.followerCount === 1 ? 'follower' : 'followers'}
            />
            <FollowCount
              userId={user.id}
              relation="following"
              count={user.followingCount}
              noun="following"
            />
          </View>
        </View>
      </View>
      {Boolean(user.bio) && <Text>{user.bio}</Text>}
      {user.featuredArtistIds?.length > 0 && (
        <View style={styles.artists}>
          <Text variant="metadata" color="textSecondary">
            Artist names
          </Text>
          {user.featuredArtistIds.map((artistId) => (
            <ArtistChip key={artistId} artistId={artistId} />
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    header: { gap: SPACING.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
    ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: palette.primary },
    summary: { flex: 1, paddingTop: SPACING.md },
    name: { textAlign: 'left' },
    counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: -6 },
    count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    artist: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    artists: {
      marginVertical: -SPACING.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
  });
