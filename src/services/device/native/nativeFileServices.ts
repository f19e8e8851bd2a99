import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {
  buildFileName,
  FILE_MIME_TYPES,
  type FileFormat,
} from '@wardtally/domain';
import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { DownloadedFile, FileServices, PickedFile } from '../fileServices';

const { android, fs, ios } = ReactNativeBlobUtil;

// The cache needs no storage permission and stays out of device backups.
const FILES_DIRECTORY = `${fs.dirs.CacheDir}/session-files`;
const NO_VIEWER_ERROR_CODE = 'ENOAPP';
const TSV_TYPE =
  Platform.OS === 'ios'
    ? 'public.tab-separated-values-text'
    : 'text/tab-separated-values';

const PICKER_TYPES: Record<FileFormat, string[]> = {
  // Excel saves tab-separated files as .txt, and Windows labels CSV files as xls.
  csv: [types.csv, TSV_TYPE, types.plainText, types.xls].flat(),
  xlsx: [types.xlsx],
  pdf: [types.pdf],
};

function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

function ignoreCancellation(error: unknown): undefined {
  if (!hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
    throw error;
  }
  return undefined;
}

/** Returns the file's new URI. */
async function moveToFilesDirectory(uri: string): Promise<string> {
  const sourcePath = decodeURIComponent(uri.replace('file://', ''));
  const fileName = sourcePath.slice(sourcePath.lastIndexOf('/') + 1);
  // Two picked files can have the same name.
  const directory = `${FILES_DIRECTORY}/${randomUUID()}`;
  await fs.mkdir(directory);
  await fs.mv(sourcePath, `${directory}/${fileName}`);
  return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
}

async function pickFile(
  formats: readonly FileFormat[],
): Promise<PickedFile | undefined> {
  const documents = await pick({
    type: formats.flatMap(format => PICKER_TYPES[format]),
  }).catch(ignoreCancellation);
  if (!documents) {
    return undefined;
  }
  const [document] = documents;
  const name = document.name ?? 'file';
  // The picked URI is temporary, and an upload may be repeated later.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy the picked file: ${copy.copyError}`);
  }
  return {
    name,
    sizeBytes: document.size ?? undefined,
    content: {
      uri: await moveToFilesDirectory(copy.localUri),
      name,
      type: document.type ?? 'application/octet-stream',
    },
  };
}

/** Offers to save the file if no installed app can show it. */
async function openOnAndroid(
  path: string,
  fileName: string,
  mimeType: string,
): Promise<void> {
  try {
    await android.actionViewIntent(path, mimeType);
  } catch (error) {
    if (!hasErrorCode(error, NO_VIEWER_ERROR_CODE)) {
      throw error;
    }
    await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName,
      mimeType,
    }).catch(ignoreCancellation);
  }
}

async function saveAndOpenFile({
  baseName,
  format,
  content,
}: DownloadedFile): Promise<void> {
  const fileName = buildFileName(baseName, format);
  const path = `${FILES_DIRECTORY}/${fileName}`;
  await fs.writeFile(path, fromByteArray(new Uint8Array(content)), 'base64');
  if (Platform.OS === 'ios') {
    await ios.openDocument(path);
  } else {
    await openOnAndroid(path, fileName, FILE_MIME_TYPES[format]);
  }
}

async function deleteCachedFiles(): Promise<void> {
  if (await fs.exists(FILES_DIRECTORY)) {
    await fs.unlink(FILES_DIRECTORY);
  }
}

export const nativeFileServices: FileServices = {
  pickFile,
  saveAndOpenFile,
  deleteCachedFiles,
};
