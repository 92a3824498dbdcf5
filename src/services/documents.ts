import type {BackendRequest} from '@/api/backend';

export interface LocalFile {
  /** Where the `Files` service keeps it. */
  path: string;
  name: string;
  mimeType: string;
}

export type NewFile = Omit<LocalFile, 'path'>;

/** The folder of files that the app has made for sharing. */
export interface Files {
  write(file: NewFile, base64: string): Promise<LocalFile>;
  /** Saves a reply of the server straight to a file. Rejects after 15 s of silence, or if the connection breaks. */
  download(
    file: NewFile,
    request: BackendRequest,
    onProgress: (bytes: number) => void,
  ): Promise<{status: number; file: LocalFile}>;
  /** A file's last bytes, one character each. */
  tail(file: LocalFile, bytes: number): Promise<string>;
  remove(file: LocalFile): Promise<void>;
  removeAll(): Promise<void>;
}

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

export interface PdfMaker {
  /** One of the app's own fonts as base64, to embed in a page. */
  font(name: 'Vazirmatn-Regular' | 'Vazirmatn-Bold'): Promise<string>;
  create(document: PageSize & {html: string; name: string}): Promise<{file: LocalFile; pages: number}>;
}

export interface Printer {
  /** Resolves also when the person cancels. */
  print(pdf: LocalFile): Promise<void>;
}

export interface ShareSheet {
  share(file: LocalFile): Promise<'shared' | 'cancelled'>;
}
