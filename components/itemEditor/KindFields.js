import { useController } from 'react-hook-form';

import { ITEM_KINDS } from '../../constants/itemKinds';
import { ITEM_TYPES, SUBTYPES_BY_TYPE } from '../../functions/shared/itemTypes';
import { getDefaultSubtype } from '../../utils/itemForm';
import ChipGroup from '../ChipGroup';
import FieldGroup from './FieldGroup';

const TYPE_OPTIONS = ITEM_TYPES.map((value) => ({ value, label: ITEM_KINDS[value].label }));

function getSubtypeOptions(type) {
  return SUBTYPES_BY_TYPE[type].map((value) => ({
    value,
    label: ITEM_KINDS[value]?.label ?? 'Other',
    icon: ITEM_KINDS[value]?.icon,
  }));
}

export default function KindFields({ control, isTypeFixed }) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: subtype } = useController({ control, name: 'subtype' });
  const subtypeOptions = getSubtypeOptions(type.value);

  function changeType(newType) {
    if (newType === type.value) return;
    type.onChange(newType);
    subtype.onChange(getDefaultSubtype(newType));
  }

  return (
    <>
      {!isTypeFixed && (
        <FieldGroup label="Type">
          <ChipGroup
            label="Type"
            options={TYPE_OPTIONS}
            value={type.value}
            isWrapped
            onChange={changeType}
          />
        </FieldGroup>
      )}
      {subtypeOptions.length > 0 && (
        <FieldGroup label={`Kind of ${type.value}`}>
          <ChipGroup
            label={`Kind of ${type.value}`}
            options={subtypeOptions}
            value={subtype.value}
            isWrapped
            onChange={subtype.onChange}
          />
        </FieldGroup>
      )}
    </>
  );
}
