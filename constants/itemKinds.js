/** Presentation of each subtype, and of each type for items whose subtype is `other` or unset. */
export const ITEM_KINDS = {
  book: { label: 'Book', plural: 'Books', icon: 'book-outline', shape: 'poster' },
  music: { label: 'Music', plural: 'Music', icon: 'musical-notes-outline', shape: 'square' },
  movie: { label: 'Movie', plural: 'Movies', icon: 'film-outline', shape: 'poster' },
  tv: { label: 'TV show', plural: 'TV', icon: 'tv-outline', shape: 'poster' },
  podcast: { label: 'Podcast', plural: 'Podcasts', icon: 'mic-outline', shape: 'square' },
  painting: {
    label: 'Painting',
    plural: 'Paintings',
    icon: 'color-palette-outline',
    shape: 'square',
  },
  poem: { label: 'Poem', plural: 'Poems', icon: 'leaf-outline', shape: 'poster' },
  concert: { label: 'Concert', plural: 'Concerts', icon: 'musical-note-outline', shape: 'square' },
  exhibition: {
    label: 'Exhibition',
    plural: 'Exhibitions',
    icon: 'easel-outline',
    shape: 'square',
  },
  park: { label: 'Park', plural: 'Parks', icon: 'flower-outline', shape: 'square' },
  museum: { label: 'Museum', plural: 'Museums', icon: 'library-outline', shape: 'square' },
  business: {
    label: 'Business',
    plural: 'Businesses',
    icon: 'storefront-outline',
    shape: 'square',
  },
  work: { label: 'Work', plural: 'Other works', icon: 'shapes-outline', shape: 'poster' },
  event: { label: 'Event', plural: 'Events', icon: 'calendar-outline', shape: 'square' },
  place: { label: 'Place', plural: 'Places', icon: 'location-outline', shape: 'square' },
  artist: { label: 'Artist', plural: 'Artists', icon: 'sparkles-outline', shape: 'round' },
};

/** Filter chips, whose values are those of `getItemCategory`. */
export const CATEGORY_FILTERS = [
  ...[
    'book',
    'music',
    'movie',
    'event',
    'place',
    'artist',
    'tv',
    'podcast',
    'painting',
    'poem',
  ].map((value) => ({ value, label: ITEM_KINDS[value].plural })),
  { value: 'other', label: ITEM_KINDS.work.plural },
];
