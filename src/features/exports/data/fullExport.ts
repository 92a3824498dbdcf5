import {EXPORT_ENDING} from '@ayar/core/api/routes';
import type {Day} from '@ayar/core/text/calendar';

import {currentSender} from '@/api/call';
import {requestFor} from '@/api/client';
import type {Files, LocalFile} from '@/services/documents';

/** Downloads the full export straight to a file. Anything short of the whole document is deleted, and gives nothing. */
export async function downloadEverything(
  files: Files,
  day: Day,
  onProgress: (bytes: number) => void,
): Promise<LocalFile | undefined> {
  const target = {name: `ayar-export-${day}.json`, mimeType: 'application/json'};
  const reply = await files
    .download(target, requestFor('exportAll', {}, currentSender()), onProgress)
    .catch(() => undefined);
  if (!reply) return undefined;
  if (reply.status === 200 && (await files.tail(reply.file, EXPORT_ENDING.length)) === EXPORT_ENDING) return reply.file;
  await files.remove(reply.file);
  return undefined;
}
