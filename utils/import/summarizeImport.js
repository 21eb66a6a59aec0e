/** Counts what a parsed export holds, for the preview. */
export function summarizeLibrary({ entries, lists }) {
  const doneCount = entries.filter(({ saveStatus }) => saveStatus === 'done').length;
  const works = entries.length > 0 ? entries : lists.flatMap((list) => list.entries);
  const subtypes = new Set(works.map(({ subtype }) => subtype));
  return {
    subtype: subtypes.size === 1 ? works[0].subtype : null,
    workCount: works.length,
    sampleWorks: works.slice(0, 5),
    doneCount,
    plannedCount: entries.length - doneCount,
  };
}

/** Counts what was stored. `batchResults[index]` is the response to `batches[index]`. */
export function summarizeResults(batches, batchResults) {
  const rows = batchResults.flatMap((results, batchIndex) => {
    const { list, entries } = batches[batchIndex];
    return results.map(({ status }, index) => ({ list, status, title: entries[index].title }));
  });
  const addedRows = rows.filter(({ status }) => status === 'added');
  const addedListRows = addedRows.filter(({ list }) => list);
  return {
    processedCount: rows.length,
    saveCount: addedRows.length - addedListRows.length,
    listEntryCount: addedListRows.length,
    listCount: new Set(addedListRows.map(({ list }) => `${list.partIndex} ${list.externalId}`))
      .size,
    existingCount: rows.filter(({ status }) => status === 'existing').length,
    skippedRows: rows
      .filter(({ status }) => status === 'list-full')
      .map(({ list, title, status }) => ({ fileName: list.title, title, reason: status })),
  };
}
