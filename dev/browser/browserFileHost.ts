import type { FileHost } from '../fakes/FakeFileSystem';

/** Picks through the browser's file dialog, and shares by downloading. */
export const browserFileHost: FileHost = {
  async selectFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
  },
  saveFile({ name, bytes, mimeType }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
