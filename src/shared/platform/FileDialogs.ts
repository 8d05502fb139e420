export interface FileContents {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface OutputFile extends FileContents {
  mimeType: string;
}

export type SaveResult = 'saved' | 'cancelled';

export type OpenResult =
  { status: 'opened'; file: FileContents } | { status: 'cancelled' } | { status: 'tooLarge' };

/** The system's save and open dialogs. Both reject on failure, and leave no temporary file. */
export interface FileDialogs {
  saveFile(file: OutputFile): Promise<SaveResult>;
  /** A file of more than `maxByteCount` bytes is not read. */
  openFile(maxByteCount: number): Promise<OpenResult>;
}
