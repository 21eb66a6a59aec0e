import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/calendar': 'com.apple.ical.ics',
};

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Opens the system's share sheet. */
export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** The file stays until `removeFiles`, since Android's receiver reads it after the sheet closes. */
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
  },

  removeFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
