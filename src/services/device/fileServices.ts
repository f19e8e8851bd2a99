import type { FileFormat } from '@wardtally/domain';

/** React Native's FormData streams a file from such a reference. */
export interface FileReference {
  uri: string;
  name: string;
  type: string;
}

export interface PickedFile {
  name: string;
  /** Undefined if the file's provider does not report it. */
  sizeBytes?: number;
  /** The value to append to a FormData. */
  content: FileReference | Blob;
}

export interface DownloadedFile {
  /** The file's name without its extension. */
  baseName: string;
  format: FileFormat;
  content: ArrayBuffer;
}

export interface FileServices {
  /** Resolves to undefined if the user cancels. */
  pickFile(formats: readonly FileFormat[]): Promise<PickedFile | undefined>;
  /** Opens the file in the system's viewer, from which it can be kept or shared. */
  saveAndOpenFile(file: DownloadedFile): Promise<void>;
  /** Deletes the app's copies of picked and downloaded files. */
  deleteCachedFiles(): Promise<void>;
}
