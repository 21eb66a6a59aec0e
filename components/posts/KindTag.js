import { View } from 'react-native';

import { POST_KIND_LABELS } from '../../constants/postKinds';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import Icon from '../Icon';
import Tag from '../Tag';

/** Only an icon in a compact window, where the title would break the author's handle beside it. */
export default function KindTag({ kind }) {
  const isCompact = useIsCompactWindow();
  const { tag } = POST_KIND_LABELS[kind];
  if (!tag) return null;
  if (!isCompact) return <Tag {...tag} />;
  return (
    <View accessible role="img" aria-label={tag.title}>
      <Icon name={tag.icon} size={22} color="link" />
    </View>
  );
}
