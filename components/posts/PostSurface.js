import { Pressable, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../Card';
import { usePostMenu } from './usePostMenu';

/** A card that opens its post when tapped, and the post's menu when held. */
export default function PostSurface({ post, onPress, children }) {
  const showPostMenu = usePostMenu();
  return (
    // Screen readers skip this surface and reach the controls inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={() => showPostMenu(post)}
    >
      <Card style={styles.card}>{children}</Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
