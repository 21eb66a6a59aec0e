const READ = { planned: 'Want to read', done: 'Read' };
const WATCH = { planned: 'Want to watch', done: 'Watched' };
const LISTEN = { planned: 'Want to hear', done: 'Heard' };
const VISIT = { planned: 'Want to go', done: 'Been there' };

/** For the `other` category, and for filters that span categories. */
export const GENERIC_SAVE_STATUS_LABELS = { planned: 'Planned', done: 'Done' };

/** The words for each `saveStatus`, by the category of `getItemCategory`. */
export const SAVE_STATUS_LABELS = {
  book: READ,
  poem: READ,
  movie: WATCH,
  tv: WATCH,
  music: LISTEN,
  podcast: LISTEN,
  painting: { planned: 'Want to see', done: 'Seen' },
  event: VISIT,
  place: VISIT,
  artist: { planned: 'To explore', done: 'Explored' },
  other: GENERIC_SAVE_STATUS_LABELS,
};
