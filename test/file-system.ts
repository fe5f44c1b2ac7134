// expo-file-system over a real folder, refusing what its Swift and Kotlin refuse.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { scratchFolder } from './storage';

const pathOf = (part) =>
  part.path ?? (part.startsWith('file://') ? decodeURIComponent(part.slice(7)) : part);

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map(pathOf));
  }
  get uri() {
    return `file://${encodeURI(this.path)}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  async bytes() {
    return fs.readFileSync(this.path);
  }
  open() {
    const file = fs.openSync(this.path, 'r+');
    return { writeBytes: (bytes) => fs.writeSync(file, bytes), close: () => fs.closeSync(file) };
  }
  async copy(to, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to, options) {
    await this.copy(to, options);
    this.delete();
    this.path = to.path;
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

// The space shows whether an adapter takes a URI for a path.
const root = join(scratchFolder(), 'App Data');
export const Paths = {
  document: new Directory(root, 'files'),
  cache: new Directory(root, 'cache'),
};
for (const folder of Object.values(Paths)) folder.create({ intermediates: true });
