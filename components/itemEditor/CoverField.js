import { useController, useWatch } from 'react-hook-form';

import { useItem } from '../../hooks/useEntities';
import { getItemKind } from '../../utils/itemLabels';
import ImageField from '../images/ImageField';
import ItemCover from '../items/ItemCover';

const COVER_WIDTHS = { poster: 104, square: 132, round: 120 };

/** The cover as it will look, which opens the image picker. */
export default function CoverField({ control, itemId, onUploadingChange }) {
  const { field } = useController({ control, name: 'image' });
  const [type, subtype, title, creatorIds] = useWatch({
    control,
    name: ['type', 'subtype', 'title', 'creatorIds'],
  });
  const creator = useItem(type === 'work' ? creatorIds[0] : null);
  const { label, shape } = getItemKind({ type, subtype });
  const item = {
    id: itemId,
    type,
    subtype,
    title: title.trim() || label,
    creatorNames: creator ? [creator.title] : [],
    thumbnailUrl: field.value?.thumbnailUrl,
  };
  return (
    <ImageField
      kind="item"
      value={field.value}
      onChange={field.onChange}
      onUploadingChange={onUploadingChange}
    >
      <ItemCover item={item} width={COVER_WIDTHS[shape]} />
    </ImageField>
  );
}
