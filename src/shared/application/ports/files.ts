import type { FilePart } from '../../../../core/contracts/fields';

export interface PickedFile {
  name: string;
  bytes: number | null;
  part: FilePart;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick(kind: 'sheet' | 'json'): Promise<PickedFile | null>;
  readText(file: PickedFile): Promise<string>;
}

export interface SavedFile {
  uri: string;
  fileName: string;
  mediaType: string;
}

export interface FileStore {
  save(fileName: string, mediaType: string, content: Blob): Promise<SavedFile>;
}

/** The system's share sheet. A browser without one downloads the file or copies the text. */
export interface ShareSheet {
  shareFile(file: SavedFile): Promise<void>;
  shareText(text: string): Promise<'shared' | 'copied'>;
}
