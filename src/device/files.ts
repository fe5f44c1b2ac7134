import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../ports/files';

export const files: Files = {
  async pick() {
    const [asset] = (await getDocumentAsync({ type: '*/*' })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, bytes: () => file.bytes() };
  },

  async share({ name, mimeType }, produce) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await produce((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType });
  },
};
