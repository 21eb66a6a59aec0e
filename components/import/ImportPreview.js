import { useCanWrite } from '../../hooks/useAccount';
import { formatQuantity, isolateText } from '../../utils/text';
import Button from '../Button';
import FactList from './FactList';
import ImportHeadline from './ImportHeadline';
import { ImportActions, ImportContent } from './ImportLayout';

const WORDING_BY_SUBTYPE = {
  book: { noun: 'book', done: 'read', planned: 'to read' },
  movie: { noun: 'film', done: 'watched', planned: 'to watch' },
};
const MIXED_WORDING = { noun: 'item', done: 'done', planned: 'planned' };

function listFacts({ lists, skippedRows }, { subtype, doneCount, plannedCount }) {
  const { done, planned } = WORDING_BY_SUBTYPE[subtype] ?? MIXED_WORDING;
  const statusCounts = [
    doneCount > 0 && formatQuantity(doneCount, done, done),
    plannedCount > 0 && formatQuantity(plannedCount, planned, planned),
  ].filter(Boolean);
  return [
    statusCounts.length > 0 && {
      icon: 'bookmark-outline',
      title: statusCounts.join(', '),
      detail: 'They go to Saved, in the same order.',
    },
    lists.length > 0 && {
      icon: 'list-outline',
      title: formatQuantity(lists.length, 'private list'),
      detail: 'Each keeps its order and notes.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'Ratings and reviews stay behind',
      detail: 'They never leave your phone. Nothing is posted, and nothing is added twice.',
    },
    skippedRows.length > 0 && {
      icon: 'alert-circle-outline',
      title: `${formatQuantity(skippedRows.length, 'row')} will be skipped`,
      detail: 'The summary says which, and why.',
    },
  ];
}

/** `contents` is the result of `summarizeLibrary`. */
export default function ImportPreview({ file, contents, onStart, onChooseFile }) {
  const canWrite = useCanWrite();
  const { noun } = WORDING_BY_SUBTYPE[contents.subtype] ?? MIXED_WORDING;
  return (
    <>
      <ImportContent>
        <ImportHeadline
          works={contents.sampleWorks}
          title={formatQuantity(contents.workCount, noun)}
          message={`Found in ${isolateText(file.name)}`}
        />
        <FactList facts={listFacts(file.library, contents)} />
      </ImportContent>
      <ImportActions>
        <Button title="Start import" size="large" isDisabled={!canWrite} onPress={onStart} />
        <Button title="Choose another file" variant="plain" onPress={onChooseFile} />
      </ImportActions>
    </>
  );
}
