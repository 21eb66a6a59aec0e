import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import indexConfig from '../../firestore.indexes.json';

function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldNames = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order ?? 'CONTAINS'}`);
  return `${queryScope} ${collectionGroup}: ${fieldNames.join(', ')}`;
}

/** The emulator runs a query without its composite index, but reports the index that it needs. */
export async function findMissingIndexes(projectId) {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PROFILES.test.ports.firestore}`;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const declaredIndexes = indexConfig.indexes.map(describeIndex);
  return reports
    .map(({ index }) => describeIndex({ ...index, collectionGroup: index.name.split('/')[5] }))
    .filter((description) => !declaredIndexes.includes(description));
}

export async function expectQueriesToBeIndexed(projectId) {
  expect(await findMissingIndexes(projectId)).toEqual([]);
}
