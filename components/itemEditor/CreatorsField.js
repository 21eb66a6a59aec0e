import { useController } from 'react-hook-form';

import { LIMITS } from '../../functions/shared/limits';
import LinkedItemsField from './LinkedItemsField';

export default function CreatorsField({ control }) {
  const { field } = useController({ control, name: 'creatorIds' });
  return (
    <LinkedItemsField
      label="Creators (optional)"
      addTitle="Add creator"
      type="artist"
      itemIds={field.value}
      maxCount={LIMITS.creators}
      onChange={field.onChange}
    />
  );
}
