import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';

import RNFS from 'react-native-fs';

import {createFiles} from './files';

jest.mock('react-native-fs', () => jest.requireActual('../test/phone/disk'));

const files = createFiles('https://ayar.example');
const EXPORT = {name: 'export.json', mimeType: 'application/json'};
const REQUEST = {method: 'GET', path: '/export/full', headers: {Authorization: 'Bearer token'}};

const write = (text, name = EXPORT.name) => files.write({...EXPORT, name}, Buffer.from(text).toString('base64'));

function download(system, onProgress = jest.fn()) {
  RNFS.downloadFile.mockImplementation(options => ({promise: system(options)}));
  return files.download(EXPORT, REQUEST, onProgress);
}

test('a file keeps its name, in a folder under the cache', async () => {
  const file = await write('first');
  expect(file).toEqual({...EXPORT, path: `${RNFS.CachesDirectoryPath}/documents/export.json`});
  expect(readFileSync(file.path, 'utf8')).toBe('first');
});

test('a name cannot leave the folder, or break a file:// address', async () => {
  expect((await write('', '../a b#1.pdf')).path).toBe(`${RNFS.CachesDirectoryPath}/documents/..-a-b-1.pdf`);
});

test('wiping takes every file of ours and no other, and can be repeated', async () => {
  writeFileSync(`${RNFS.CachesDirectoryPath}/other`, '');
  await write('books');
  await files.removeAll();
  await files.removeAll();
  expect(readdirSync(RNFS.CachesDirectoryPath)).toEqual(['other']);
  expect(existsSync((await write('again')).path)).toBe(true);
});

test('the tail is bytes, even of a file that is short or was cut inside a letter', async () => {
  expect(await files.tail(await write('{"a":1}'), 3)).toBe(':1}');
  expect(await files.tail(await write('{'), 3)).toBe('{');
  expect(await files.tail(await write('زێڕ'), 3)).toBe('\x8e\xda\x95');
});

test('a download of unknown length reports its progress, also on iOS', async () => {
  const onProgress = jest.fn();
  const reply = await download(async ({fromUrl, headers, toFile, begin, progress, progressDivider}) => {
    // iOS learns the status only for a caller that listens for the beginning, and a percentage needs a length.
    if (begin && !progressDivider)
      for (const bytesWritten of [8192, 16384]) progress({contentLength: -1, bytesWritten});
    writeFileSync(toFile, `${fromUrl} ${headers.Authorization}`);
    return {statusCode: 200};
  }, onProgress);

  expect(onProgress.mock.calls).toEqual([[8192], [16384]]);
  expect(reply.status).toBe(200);
  expect(readFileSync(reply.file.path, 'utf8')).toBe('https://ayar.example/export/full Bearer token');
});

test('15 s of silence ends a download, which may itself last hours, and leaves no part of it', async () => {
  const falling = download(async ({toFile}) => {
    writeFileSync(toFile, '{"formatVersion"');
    throw new Error('timeout');
  });
  await expect(falling).rejects.toThrow('timeout');

  const [options] = RNFS.downloadFile.mock.lastCall;
  expect(options).toMatchObject({connectionTimeout: 15_000, readTimeout: 15_000});
  expect(options.backgroundTimeout).toBeGreaterThan(10 * 3_600_000);
  expect(existsSync(options.toFile)).toBe(false);
});

test('a broken download that iOS offers to resume fails, and does not hang', async () => {
  await expect(download(({resumable}) => new Promise(() => resumable()))).rejects.toThrow('broke off');
});

test('a refused download does not pass off an earlier file as its own', async () => {
  await write('yesterday');
  const {status, file} = await download(async () => ({statusCode: 403}));
  expect(status).toBe(403);
  expect(existsSync(file.path)).toBe(false);
  await expect(files.remove(file)).resolves.toBeUndefined();
});
