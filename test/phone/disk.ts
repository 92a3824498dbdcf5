import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const root = fs.mkdtempSync(join(tmpdir(), 'ayar-disk-'));

beforeEach(() => void fs.mkdirSync(join(root, 'cache'), {recursive: true}));
afterEach(() => fs.rmSync(root, {recursive: true}));

/** react-native-fs on a temporary folder. Like iOS, it refuses to delete what is missing or to move onto what exists. */
export default {
  CachesDirectoryPath: join(root, 'cache'),
  TemporaryDirectoryPath: root,
  // Xcode copies the fonts to the top of the bundle; Gradle keeps their folder.
  MainBundlePath: 'assets/fonts',
  readFileAssets: async (path, encoding) => fs.readFileSync(join('assets', path), encoding),
  readFile: fs.promises.readFile,
  writeFile: fs.promises.writeFile,
  stat: fs.promises.stat,
  exists: async path => fs.existsSync(path),
  mkdir: async path => void fs.mkdirSync(path, {recursive: true}),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  async moveFile(from, to) {
    fs.linkSync(from, to);
    fs.unlinkSync(from);
  },
  async read(path, length, position, encoding) {
    if (position < 0) throw new Error('Negative position');
    return fs.readFileSync(path).toString(encoding === 'ascii' ? 'latin1' : encoding, position, position + length);
  },
  downloadFile: jest.fn(),
};
