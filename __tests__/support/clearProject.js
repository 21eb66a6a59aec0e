/** Deletes every document and Auth user of an emulated project. */
export function clearProject(projectId) {
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  const options = {
    method: 'DELETE',
    headers: { authorization: 'Bearer owner', connection: 'close' },
  };
  return Promise.all(urls.map((url) => fetch(url, options)));
}
