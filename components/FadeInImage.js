import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useImageUrl } from '../hooks/useImageUrl';

/** Covers its parent once loaded; until then, and on failure, the parent's drawing shows. */
export default function FadeInImage({ url, ...props }) {
  const trustedUrl = useImageUrl(url);
  if (!trustedUrl) return null;
  return (
    <Image
      source={{ uri: trustedUrl }}
      recyclingKey={trustedUrl}
      transition={150}
      alt=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
