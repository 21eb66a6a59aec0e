// The browser has no share sheet and no file system, so the preview uses downloads and an input.

export const browserSharing = {
  shareText: (message) => navigator.clipboard.writeText(message),

  async shareFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  removeFiles() {},
};

export const browserDocumentPicker = {
  async pickFile({ maxByteCount }) {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const [file] = input.files;
    if (!file) return null;
    const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, bytes };
  },
};
