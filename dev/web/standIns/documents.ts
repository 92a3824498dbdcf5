import type {BackendRequest} from '@/api/backend';
import type {Files, LocalFile, NewFile, PdfMaker, Printer, ShareSheet} from '@/services/documents';

import boldUrl from '../../../assets/fonts/Vazirmatn-Bold.ttf';
import regularUrl from '../../../assets/fonts/Vazirmatn-Regular.ttf';

const blobs = new Map<string, Blob>();

function keep(file: NewFile, parts: BlobPart[]): LocalFile {
  const blob = new Blob(parts, {type: file.mimeType});
  const path = URL.createObjectURL(blob);
  blobs.set(path, blob);
  return {...file, path};
}

async function remove({path}: {path: string}) {
  URL.revokeObjectURL(path);
  blobs.delete(path);
}

const write: Files['write'] = async (file, base64) =>
  keep(file, [Uint8Array.from(atob(base64), character => character.charCodeAt(0))]);

export const browserFiles = (ask: (request: BackendRequest) => Promise<Response>): Files => ({
  write,
  remove,
  removeAll: async () => blobs.forEach((_, path) => void remove({path})),
  tail: async ({path}, bytes) => (await blobs.get(path)?.slice(-bytes).text()) ?? '',
  async download(file, request, onProgress) {
    const {status, body} = await ask(request);
    let bytes = 0;
    const counter = new TransformStream<Uint8Array>({
      transform(chunk, output) {
        onProgress((bytes += chunk.length));
        output.enqueue(chunk);
      },
    });
    return {status, file: keep(file, [await new Response(body?.pipeThrough(counter)).blob()])};
  },
});

export const pdf: PdfMaker = {
  async font(name) {
    const bytes = new Uint8Array(await (await fetch(name === 'Vazirmatn-Bold' ? boldUrl : regularUrl)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  async create({html, name}) {
    const response = await fetch('/stand-in/pdf', {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({html}),
    });
    const {base64, pages} = (await response.json()) as {base64: string; pages: number};
    return {pages, file: await write({name: `${name}.pdf`, mimeType: 'application/pdf'}, base64)};
  },
};

export const printer: Printer = {print: async ({path}) => void window.open(path)};

export const shareSheet: ShareSheet = {
  async share({path, name}) {
    Object.assign(document.createElement('a'), {href: path, download: name}).click();
    return 'shared';
  },
};
