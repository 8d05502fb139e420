/** The app's private files. A photo is addressed by file name, since its directory can move. */
export interface FileStore {
  writePhoto(fileName: string, jpegBase64: string): Promise<void>;
  /** Returns the JPEG as base64, or `null` if the file is missing. */
  readPhoto(fileName: string): Promise<string | null>;
  /** Returns a URI that `Image` can load. */
  getPhotoUri(fileName: string): string;
  /** Deletes every photo other than `keptFileName`; all of them for `null`. */
  deletePhotosExcept(keptFileName: string | null): Promise<void>;
  /** Deletes whatever pickers and exports have left in the temporary and cache directories. */
  deleteTemporaryFiles(): Promise<void>;
}
