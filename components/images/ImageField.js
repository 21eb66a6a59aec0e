import { useEffect } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useImageUpload } from '../../hooks/images/useImageUpload';
import { useCanWrite } from '../../hooks/useAccount';
import { useStyles } from '../../hooks/useTheme';
import { describeImageError, isPhotoAccessError } from '../../utils/imageErrors';
import Button from '../Button';
import FieldError from '../forms/FieldError';
import Icon from '../Icon';
import Touchable from '../Touchable';
import UploadProgress from './UploadProgress';

const NOUNS = { item: 'image', profile: 'photo' };

/**
 * Picks, resizes and uploads an image, with progress, errors and retry.
 * - `kind`: `item` or `profile`
 * - `value` and `onChange(value)`: `{ url, thumbnailUrl }`, or null for no image
 * - `onUploadingChange(isUploading)`: lets the form hold its submit button; must be stable
 * - `children`: the preview of `value`, such as an Avatar or an ItemCover; it holds no control
 *
 * The form calls `useImageCleanup(value)` to remove the images that it does not save.
 */
export default function ImageField({ kind, value, onChange, onUploadingChange, children }) {
  const styles = useStyles(createStyles);
  const canWrite = useCanWrite();
  const { progress, error, pick, cancel, retry } = useImageUpload(kind, onChange);
  const isUploading = progress !== null;
  const pickTitle = `${value ? 'Change' : 'Add'} ${NOUNS[kind]}`;

  useEffect(() => {
    onUploadingChange?.(isUploading);
  }, [onUploadingChange, isUploading]);

  function clearImage() {
    cancel();
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <Touchable label={pickTitle} isDisabled={!canWrite || isUploading} onPress={pick}>
        {children}
        <View style={[styles.badge, kind === 'item' && styles.cornerBadge]}>
          <Icon name="camera" size={18} color="onPrimary" />
        </View>
      </Touchable>
      {isUploading && <UploadProgress progress={progress} onCancel={cancel} />}
      <FieldError message={error && describeImageError(error)} />
      {retry && (
        <Button
          title="Retry upload"
          icon="refresh"
          variant="tinted"
          size="pill"
          isDisabled={!canWrite}
          onPress={retry}
        />
      )}
      {error && isPhotoAccessError(error) && (
        <Button
          title="Open Settings"
          variant="tinted"
          size="pill"
          onPress={() => Linking.openSettings()}
        />
      )}
      {value && !isUploading && (
        <Button title={`Remove ${NOUNS[kind]}`} variant="plain" size="pill" onPress={clearImage} />
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: { alignItems: 'center', gap: SPACING.sm },
    badge: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 3,
      borderColor: palette.background,
      backgroundColor: palette.button,
    },
    cornerBadge: { right: -12, bottom: -SPACING.sm },
  });
