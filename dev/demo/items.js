import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const TIME_ZONE = 'Europe/Lisbon';

function getVenueTime(dayOffset, clockTime) {
  const day = format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd');
  return fromZonedTime(`${day}T${clockTime}`, TIME_ZONE);
}

const ARTIST_NAMES = {
  rulfo: 'Juan Rulfo',
  lem: 'Stanisław Lem',
  calvino: 'Italo Calvino',
  wong: 'Wong Kar-wai',
  miyazaki: 'Hayao Miyazaki',
  davis: 'Miles Davis',
  hokusai: 'Hokusai',
  oliver: 'Mary Oliver',
  cuaron: 'Alfonso Cuarón',
  miyazawa: '宮沢賢治',
  salih: 'الطيب صالح',
  defoe: 'Daniel Defoe',
  mars: 'Roman Mars',
  lynch: 'David Lynch',
  'paper-lantern': 'Paper Lantern',
  'h-sato-trio': 'H. Sato Trio',
};

const WORKS = [
  [
    'pedro-paramo',
    'book',
    'Pedro Páramo',
    'rulfo',
    1955,
    { externalUrl: 'https://en.wikipedia.org/wiki/Pedro_P%C3%A1ramo' },
  ],
  ['solaris', 'book', 'Solaris', 'lem', 1961],
  [
    'invisible-cities',
    'book',
    'Invisible Cities',
    'calvino',
    1972,
    { alternateTitles: ['Le città invisibili'] },
  ],
  [
    'mood-for-love',
    'movie',
    'In the Mood for Love',
    'wong',
    2000,
    { alternateTitles: ['花樣年華'] },
  ],
  ['chungking-express', 'movie', 'Chungking Express', 'wong', 1994],
  ['spirited-away', 'movie', 'Spirited Away', 'miyazaki', 2001],
  ['roma', 'movie', 'Roma', 'cuaron', 2018],
  ['kind-of-blue', 'music', 'Kind of Blue', 'davis', 1959],
  ['low-tide', 'music', 'Low Tide Sessions', 'paper-lantern', 2025],
  ['great-wave', 'painting', 'The Great Wave', 'hokusai', 1831],
  ['wild-geese', 'poem', 'Wild Geese', 'oliver', 1986],
  ['twin-peaks', 'tv', 'Twin Peaks', 'lynch', 1990],
  ['invisible-podcast', 'podcast', '99% Invisible', 'mars', 2010],
  [
    'galactic-railroad',
    'book',
    '銀河鉄道の夜',
    'miyazawa',
    1934,
    { alternateTitles: ['Night on the Galactic Railroad'] },
  ],
  ['season-of-migration', 'book', 'موسم الهجرة إلى الشمال', 'salih', 1966],
  [
    'crusoe',
    'book',
    'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who Lived Eight and Twenty Years Alone',
    'defoe',
    1719,
  ],
];

/** In order of creation, since an item's creators and venue must exist first. */
export const DEMO_ITEM_GROUPS = [
  [
    ...Object.entries(ARTIST_NAMES).map(([id, title]) => ({ id, type: 'artist', title })),
    {
      id: 'customs-house',
      type: 'place',
      subtype: 'museum',
      title: 'Old Customs House',
      addressText: 'Cais Velho 12, Lisboa',
      lat: 38.7075,
      lng: -9.1364,
    },
    {
      id: 'estrela',
      type: 'place',
      subtype: 'park',
      title: 'Jardim da Estrela',
      addressText: 'Praça da Estrela, Lisboa',
    },
  ],
  [
    ...WORKS.map(([id, subtype, title, creatorId, year, fields]) => ({
      id,
      type: 'work',
      subtype,
      title,
      creatorIds: [creatorId],
      year,
      ...fields,
    })),
    {
      id: 'late-quartets',
      type: 'event',
      subtype: 'concert',
      title: 'Late Quartets',
      creatorIds: ['h-sato-trio'],
      venueId: 'customs-house',
      timeZone: TIME_ZONE,
      startsAt: getVenueTime(12, '20:00'),
      endsAt: getVenueTime(12, '22:00'),
    },
    {
      id: 'floating-world',
      type: 'event',
      subtype: 'exhibition',
      title: 'Prints of the Floating World',
      creatorIds: ['hokusai'],
      venueId: 'customs-house',
      timeZone: TIME_ZONE,
      isAllDay: true,
      startsAt: getVenueTime(20, '00:00'),
      endsAt: getVenueTime(48, '23:59'),
    },
  ],
];
