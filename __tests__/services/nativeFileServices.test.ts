import { keepLocalCopy, pick } from '@react-native-documents/picker';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { nativeFileServices } from '../../src/services/device/native/nativeFileServices';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
}));
// The file operations run against a real temporary directory.
jest.mock('react-native-blob-util', () => {
  const {
    existsSync,
    mkdtempSync: createDirectory,
    promises,
  } = require('node:fs');
  const { tmpdir } = require('node:os');
  return {
    ios: { openDocument: jest.fn() },
    fs: {
      dirs: { CacheDir: createDirectory(`${tmpdir()}/wardtally-cache-`) },
      exists: async path => existsSync(path),
      mkdir: path => promises.mkdir(path, { recursive: true }),
      mv: promises.rename,
      unlink: path => promises.rm(path, { recursive: true }),
      async writeFile(path, content, encoding) {
        await promises.mkdir(require('node:path').dirname(path), {
          recursive: true,
        });
        await promises.writeFile(path, content, encoding);
      },
    },
  };
});

const CACHE_DIRECTORY = ReactNativeBlobUtil.fs.dirs.CacheDir;

beforeEach(() => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
});
afterEach(() => rmSync(CACHE_DIRECTORY, { recursive: true }));

function listCachedFileNames() {
  return readdirSync(CACHE_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

function pickScheduleFile(name, content) {
  const copyPath = `${mkdtempSync(`${CACHE_DIRECTORY}/copy-`)}/${name}`;
  writeFileSync(copyPath, content);
  pick.mockResolvedValue([{ uri: 'content://documents/1', name }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: pathToFileURL(copyPath).href },
  ]);
  return nativeFileServices.pickFile(['csv']);
}

it('returns a readable URI for a file name with reserved characters', async () => {
  const file = await pickScheduleFile('Block #2 100%.csv', 'date,start');

  expect(readFileSync(fileURLToPath(file.content.uri), 'utf8')).toBe(
    'date,start',
  );
});

describe('deleteCachedFiles', () => {
  it('deletes a picked file', async () => {
    await pickScheduleFile('schedule.csv', 'date,start');
    expect(listCachedFileNames()).toEqual(['schedule.csv']);

    await nativeFileServices.deleteCachedFiles();

    expect(listCachedFileNames()).toEqual([]);
  });

  it('deletes a downloaded file', async () => {
    await nativeFileServices.saveAndOpenFile({
      baseName: 'hours',
      format: 'pdf',
      content: new ArrayBuffer(4),
    });
    expect(listCachedFileNames()).toEqual(['hours.pdf']);

    await nativeFileServices.deleteCachedFiles();

    expect(listCachedFileNames()).toEqual([]);
  });

  it('keeps the cache files of libraries', async () => {
    writeFileSync(`${CACHE_DIRECTORY}/Cache.db`, '');

    await nativeFileServices.deleteCachedFiles();

    expect(listCachedFileNames()).toEqual(['Cache.db']);
  });
});
