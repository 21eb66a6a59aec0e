/** Stands in for `adapters/sharing.js`; `texts` and `files` record what was shared. */
export function createRecordingSharing() {
  const texts = [];
  const files = [];
  return {
    texts,
    files,
    shareText: async (message) => void texts.push(message),
    shareFile: async (file) => void files.push(file),
    removeFiles: () => void files.splice(0),
  };
}

/** Stands in for `adapters/documentPicker.js`; each pick takes the next `{ name, bytes }`. */
export function createQueuedDocumentPicker(...files) {
  return {
    async pickFile() {
      const file = files.shift();
      return file ? { ...file, size: file.bytes.length } : null;
    },
  };
}
