import RNFS, {type DownloadFileOptions} from 'react-native-fs';

import {TIME_LIMIT_MS} from '@/api/backend';
import type {Files} from '@/services/documents';

import {erase, FOLDER, placeFor} from './folder';

const DAY_MS = 86_400_000;

/** Resolves with the reply's status. The system times the silence, since JavaScript's timers stop in the background. */
const fetchToFile = (options: Pick<DownloadFileOptions, 'fromUrl' | 'toFile' | 'headers' | 'progress'>) =>
  new Promise<number>((resolve, reject) => {
    RNFS.downloadFile({
      ...options,
      connectionTimeout: TIME_LIMIT_MS,
      readTimeout: TIME_LIMIT_MS,
      // Despite its name, this is iOS's limit on any whole download.
      backgroundTimeout: DAY_MS,
      // By time, since a chunked reply has no length to take a percentage of.
      progressInterval: 250,
      // iOS reports progress only to a caller that also listens for the beginning.
      begin: () => undefined,
      // iOS never settles a broken download that it could resume.
      resumable: () => reject(new Error('The download broke off')),
    }).promise.then(({statusCode}) => resolve(statusCode), reject);
  });

export const createFiles = (apiUrl: string): Files => ({
  async write(target, base64) {
    const file = await placeFor(target);
    await RNFS.writeFile(file.path, base64, 'base64');
    return file;
  },

  async download(target, {path, headers}, onProgress) {
    const file = await placeFor(target);
    try {
      const status = await fetchToFile({
        fromUrl: apiUrl + path,
        toFile: file.path,
        headers,
        progress: ({bytesWritten}) => onProgress(bytesWritten),
      });
      return {status, file};
    } catch (error) {
      await erase(file.path);
      throw error;
    }
  },

  async tail({path}, bytes) {
    const {size} = await RNFS.stat(path);
    const length = Math.min(bytes, size);
    return RNFS.read(path, length, size - length, 'ascii');
  },

  remove: ({path}) => erase(path),
  removeAll: () => erase(FOLDER),
});
