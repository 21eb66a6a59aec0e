export const SUBTYPES_BY_TYPE = {
  work: ['book', 'music', 'movie', 'tv', 'podcast', 'painting', 'poem', 'other'],
  event: ['concert', 'exhibition', 'other'],
  place: ['park', 'museum', 'business', 'other'],
  artist: [],
};

export const ITEM_TYPES = Object.keys(SUBTYPES_BY_TYPE);

/** Returns the filter that an item belongs to: the subtype of a work, otherwise the type. */
export function getItemCategory({ type, subtype }) {
  return type === 'work' ? subtype : type;
}
