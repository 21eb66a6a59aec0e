import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo } from 'react';

import { useImportRun } from '../../hooks/import/useImportRun';
import { summarizeLibrary, summarizeResults } from '../../utils/import/summarizeImport';
import { useOverlays } from '../overlays/useOverlays';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';

function useConfirmLeaving(isRunning) {
  const navigation = useNavigation();
  const { confirmAction } = useOverlays();
  usePreventRemove(isRunning, async ({ data }) => {
    const shouldLeave = await confirmAction({
      title: 'Stop the import?',
      message: 'What has arrived stays. Choose the same file later to add the rest.',
      confirmTitle: 'Stop',
      cancelTitle: 'Keep importing',
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });
}

/** Takes a chosen `file` through preview, progress and summary. */
export default function ImportRun({ file, onChooseFile }) {
  const { status, error, batchResults, start, stop } = useImportRun(file.batches);
  const contents = useMemo(() => summarizeLibrary(file.library), [file]);
  const results = useMemo(() => summarizeResults(file.batches, batchResults), [file, batchResults]);
  useConfirmLeaving(status === 'running');

  if (status === 'ready') {
    return (
      <ImportPreview file={file} contents={contents} onStart={start} onChooseFile={onChooseFile} />
    );
  }
  if (status === 'running' || status === 'stopping') {
    return (
      <ImportProgress
        works={contents.sampleWorks}
        processedCount={results.processedCount}
        rowCount={file.rowCount}
        isStopping={status === 'stopping'}
        onStop={stop}
      />
    );
  }
  return (
    <ImportSummary
      file={file}
      works={contents.sampleWorks}
      results={results}
      error={error}
      onResume={status === 'stopped' ? start : null}
      onChooseFile={onChooseFile}
    />
  );
}
