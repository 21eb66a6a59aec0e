import { callFunction } from './requests';

/** Returns all of the member's data. A large account takes several calls. */
export async function fetchMemberData(backend) {
  const data = {};
  let cursor = null;
  do {
    const { longRequest } = backend.timeouts;
    const page = await callFunction(backend, 'exportData', { cursor }, longRequest);
    for (const [name, value] of Object.entries(page.data)) {
      data[name] = Array.isArray(value) ? (data[name] ?? []).concat(value) : value;
    }
    cursor = page.nextCursor;
  } while (cursor);
  return data;
}
