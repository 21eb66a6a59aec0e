import { useWindowDimensions, View } from 'react-native';

import { POST_KIND_LABELS } from '../../constants/postKinds';
import Icon from '../Icon';
import Tag from '../Tag';

// In a narrower window the title would break the author's handle beside it.
const TITLE_MIN_WINDOW_WIDTH = 360;

export default function KindTag({ kind }) {
  const { width, fontScale } = useWindowDimensions();
  const { tag } = POST_KIND_LABELS[kind];
  if (!tag) return null;
  if (width / fontScale >= TITLE_MIN_WINDOW_WIDTH) return <Tag {...tag} />;
  return (
    <View accessible role="img" aria-label={tag.title}>
      <Icon name={tag.icon} size={22} color="link" />
    </View>
  );
}
