import RNFS from 'react-native-fs';

import type {LocalFile, NewFile} from '@/services/documents';

/** Under the cache, which no backup copies, and which is the only private place that Android's share sheet may read. */
export const FOLDER = `${RNFS.CachesDirectoryPath}/documents`;

export async function erase(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** Clears a place for a file. The system may have emptied the cache since the last one. */
export async function placeFor({name, mimeType}: NewFile): Promise<LocalFile> {
  // The path is later used as a file:// address, in which other characters would need escaping.
  const plainName = name.replace(/[^\w.-]+/g, '-');
  const path = `${FOLDER}/${plainName}`;
  await RNFS.mkdir(FOLDER);
  await erase(path);
  return {path, name: plainName, mimeType};
}
