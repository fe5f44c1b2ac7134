import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../domain/time';
import type { Files } from '../ports/files';

// On Android the chosen app may read a shared file well after the share sheet has closed.
const KEPT_MS = 60 * MINUTE_MS;

const transfers = (): Directory => new Directory(Paths.cache, 'transfers');

/** Each file has a folder to itself, named for the moment it was made. */
function newTransfer(name: string): File {
  const folder = new Directory(transfers(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}

// A handle reports a full disk as an error. On iOS, appending by `write` raises a native exception.
async function fill(file: File, produce: Parameters<Files['share']>[1]): Promise<void> {
  const encoder = new TextEncoder();
  const handle = file.open();
  try {
    await produce((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
}

export const files: Files = {
  async pick() {
    // iOS always hands over a copy. Asked for a second one, the picker leaves the first behind.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets ?? [];
    if (!asset) return null;
    const file = newTransfer('picked');
    await new File(asset.uri).move(file);
    let read: Promise<Uint8Array> | undefined;
    return {
      name: asset.name,
      size: file.size,
      bytes: () => (read ??= file.bytes().finally(() => file.delete())),
    };
  },

  async share({ name, mimeType }, produce) {
    const file = newTransfer(name);
    file.create();
    try {
      await fill(file, produce);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      file.delete();
      throw error;
    }
  },

  sweep() {
    if (!transfers().exists) return;
    for (const folder of transfers().list()) {
      if (Math.abs(Date.now() - Number(folder.name)) > KEPT_MS) folder.delete();
    }
  },
};
