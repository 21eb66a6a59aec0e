import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import projectIndexConfig from '../../firestore.indexes.json';

// A report lists a query's equality fields and then its sort fields, without marking the boundary.
// These fields are never sorted on. Any other trailing field counts as a sort field, so a field
// that is absent here can cause a false report but cannot hide a missing index.
const EQUALITY_FIELD_PATTERN =
  /^(searchTerms\..+|\w+Ids?|is[A-Z]\w+|(\w+T|t)ype|(\w+S|s)tatus|subtype|category|kind|read|role|visibility|createdBy)$/;

function describeField({ fieldPath, order }) {
  return `${fieldPath} ${order ?? 'CONTAINS'}`;
}

/** An equality filter can use an index field of either direction. */
function describeFilter({ fieldPath, arrayConfig }) {
  return `${fieldPath} ${arrayConfig ?? 'EQUALS'}`;
}

/** Every index ends with the document id, by default in the direction of the preceding field. */
function omitDefaultIdField(fields) {
  const [previousField, lastField] = fields.slice(-2);
  const defaultOrder = previousField.order ?? 'ASCENDING';
  const isDefault = lastField?.fieldPath === '__name__' && lastField.order === defaultOrder;
  return isDefault ? fields.slice(0, -1) : fields;
}

function parseReport({ index }) {
  const fields = omitDefaultIdField(index.fields);
  const filterCount =
    fields.findLastIndex(
      ({ fieldPath, order }) =>
        order !== 'DESCENDING' && (!order || EQUALITY_FIELD_PATTERN.test(fieldPath)),
    ) + 1;
  return {
    collectionGroup: index.name.split('/')[5],
    queryScope: index.queryScope,
    filterFields: fields.slice(0, filterCount),
    sortFields: fields.slice(filterCount),
  };
}

/** Single-field indexes are automatic in collection scope, unless an override replaces them. */
function listSingleFieldIndexes({ fieldOverrides }, collectionGroup, field) {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup &&
      `${field.fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  const modes = override?.indexes ?? [{ ...field, queryScope: 'COLLECTION' }];
  return modes.map(({ queryScope, order, arrayConfig }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath: field.fieldPath, order, arrayConfig }],
  }));
}

function listCandidateIndexes(indexConfig, query) {
  const { collectionGroup, queryScope, filterFields, sortFields } = query;
  const singleFieldIndexes = [...filterFields, ...sortFields].flatMap((field) =>
    listSingleFieldIndexes(indexConfig, collectionGroup, field),
  );
  return [...indexConfig.indexes, ...singleFieldIndexes].filter(
    (index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope,
  );
}

/** Production merges the indexes that end with the sort fields, if they cover every filter. */
function isQueryIndexed(indexConfig, query) {
  const filters = query.filterFields.map(describeFilter);
  const sortOrder = query.sortFields.map(describeField).join();
  const usablePrefixes = listCandidateIndexes(indexConfig, query).flatMap((index) => {
    const fields = omitDefaultIdField(index.fields);
    const prefixLength = Math.max(fields.length - query.sortFields.length, 0);
    const prefix = fields.slice(0, prefixLength).map(describeFilter);
    const hasSortOrder = fields.slice(prefixLength).map(describeField).join() === sortOrder;
    return hasSortOrder && prefix.every((filter) => filters.includes(filter)) ? [prefix] : [];
  });
  const coveredFilters = usablePrefixes.flat();
  return usablePrefixes.length > 0 && filters.every((filter) => coveredFilters.includes(filter));
}

function describeIndex({ collectionGroup, queryScope, filterFields, sortFields }) {
  const fields = [...filterFields, ...sortFields].map(describeField);
  return `${queryScope} ${collectionGroup}: ${fields.join(', ')}`;
}

/**
 * Describes the index of each query run in `projectId` that production would refuse. The emulator
 * runs such a query, but reports it. It does not report a collection query on a single field, so
 * one on a field that `fieldOverrides` exempts goes undetected.
 */
export async function findMissingIndexes(projectId, indexConfig = projectIndexConfig) {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PROFILES.test.ports.firestore}`;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage for projectId ${projectId} returned status ${response.status}`);
  }
  const { reports = [] } = await response.json();
  return reports
    .map(parseReport)
    .filter((query) => !isQueryIndexed(indexConfig, query))
    .map(describeIndex);
}

export async function expectQueriesToBeIndexed(projectId) {
  expect(await findMissingIndexes(projectId)).toEqual([]);
}
