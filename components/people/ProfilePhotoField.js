import { useController, useWatch } from 'react-hook-form';

import { AVATAR_SIZE } from '../../constants/layout';
import { useRuntime } from '../../hooks/useRuntime';
import ImageField from '../images/ImageField';
import Avatar from './Avatar';

/** Edits a form's `photo`. Without one, it shows the initial of the form's `displayName`. */
export default function ProfilePhotoField({ control, onUploadingChange }) {
  const { userId } = useRuntime();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <ImageField
      kind="profile"
      value={photo}
      onChange={onChange}
      onUploadingChange={onUploadingChange}
    >
      <Avatar user={{ id: userId, displayName, photoUrl: photo?.url }} size={AVATAR_SIZE.hero} />
    </ImageField>
  );
}
