import { describeImportError } from '../../utils/import/importMessages';
import Button from '../Button';
import CoverFan from '../signIn/CoverFan';
import FactList from './FactList';
import ImportHeadline from './ImportHeadline';
import { ImportActions, ImportContent } from './ImportLayout';

const SOURCES = [
  {
    icon: 'book-outline',
    title: 'Goodreads',
    detail:
      'On goodreads.com, open My Books, then Import and export, then Export Library. Choose the CSV file here.',
  },
  {
    icon: 'film-outline',
    title: 'Letterboxd',
    detail:
      'On letterboxd.com, open Settings, then Data, then Export your data. Choose the ZIP here, or one CSV file from it.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Only you see your library',
    detail: 'Nothing is posted, and nobody is notified.',
  },
];

export default function ImportInstructions({ isReading, error, onChooseFile }) {
  return (
    <>
      <ImportContent>
        <CoverFan coverWidth={96} />
        <ImportHeadline
          title="Bring your shelves"
          message="Your books and films arrive in Saved."
        />
        <FactList facts={SOURCES} />
      </ImportContent>
      <ImportActions errorMessage={error && describeImportError(error)}>
        <Button
          title="Choose a file"
          icon="document-outline"
          size="large"
          isPending={isReading}
          onPress={onChooseFile}
        />
      </ImportActions>
    </>
  );
}
