import type { Files } from '../../src/ports/files';
import { report } from './outside';

const downloads: string[] = [];

/** A browser's file chooser and downloads, in place of the phone's picker and share sheet. */
export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                bytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),

  async share({ name, mimeType }, produce) {
    // Each piece becomes a Blob at once, so that it leaves the script's memory as a written file would.
    const pieces: Blob[] = [];
    await produce((text) => pieces.push(new Blob([text])));
    const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    report({ kind: 'file', title: 'The share sheet opens', text: name });
  },

  sweep: () => downloads.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};
