import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import { getAvatarPalette } from '../../utils/covers';
import { getInitial } from '../../utils/userLabels';
import FadeInImage from '../FadeInImage';
import Icon from '../Icon';
import Text from '../Text';

/** Shows a neutral disc for a user who is deleted, unnamed or not loaded. */
export default function Avatar({ user, size = AVATAR_SIZE.medium }) {
  const palette = usePalette();
  const initial = getInitial(user?.displayName ?? '');
  const colors = initial ? getAvatarPalette(user.id) : { background: palette.tint };
  const imageUrl =
    size > AVATAR_SIZE.large ? user?.photoUrl : (user?.thumbnailUrl ?? user?.photoUrl);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.background,
          borderColor: palette.coverBorder,
        },
      ]}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            { color: colors.text, fontSize: size * 0.4, lineHeight: size * 0.56 },
          ]}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="inputBorder" />
      )}
      <FadeInImage url={imageUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
  },
  initial: { fontWeight: '700' },
});
