/** Fictional members. Each signs in as `<handle>@foyer.example`; the first is a moderator. */
export const DEMO_MEMBERS = [
  {
    handle: 'marta',
    displayName: 'Marta Silva',
    bio: 'Reads on trams. Will lend you anything.',
    follows: ['ines', 'kofi', 'hana', 'tomas', 'layla'],
  },
  {
    handle: 'ines',
    displayName: 'Inês Duarte',
    bio: 'Translator. Short novels, long walks.',
    follows: ['marta', 'hana', 'kofi'],
  },
  {
    handle: 'kofi',
    displayName: 'Kofi Mensah',
    bio: 'Front row or not at all.',
    follows: ['marta', 'hana', 'tomas'],
  },
  {
    handle: 'hana',
    displayName: 'Hana Sato',
    bio: 'Cellist by night. Mostly here for the film lists.',
    follows: ['marta', 'ines', 'kofi'],
    artistIds: ['paper-lantern', 'h-sato-trio'],
  },
  {
    handle: 'tomas',
    displayName: 'Tomás Reyes',
    bio: 'Museums on weekday mornings.',
    follows: ['ines', 'hana'],
  },
  {
    handle: 'layla',
    displayName: 'ليلى حداد',
    bio: 'أقرأ الشعر وأجمع الأسطوانات.',
    follows: ['marta', 'ines'],
  },
  {
    handle: 'ren_reads_everything',
    displayName: '宮本 蓮 Ren Miyamoto-Featherstonehaugh',
    bio: '夜行列車と古本屋が好きです。',
    follows: ['hana', 'marta'],
  },
];

export function getDemoAddress(handle) {
  return `${handle}@foyer.example`;
}
