/** The Expo modules are mocked over a temporary directory and real SQLite. */
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {
  createImporter,
  createSourceFood,
  createTemporaryDirectory,
} from '../../../../scripts/foods/__tests__/fixtures';
import { buildCatalog } from '../../../../scripts/foods/buildCatalog';
import { openBundledCatalog } from '../catalogFile';

const mockDevice = {
  cacheDirectory: '',
  assetHash: '',
  downloadAsset: jest.fn<string, []>(),
  openDatabases: new Set<{ execAsync(sql: string): Promise<unknown> }>(),
};

jest.mock('../../../../assets/foods.db', () => 1, { virtual: true });

jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule(): object {
      return { name: 'foods', type: 'db', hash: mockDevice.assetHash };
    }
    downloadAsync = async () => ({ localUri: mockDevice.downloadAsset() });
  },
}));

jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').pop();
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    get size() {
      return fs.statSync(this.uri).size;
    }
    create = () => fs.mkdirSync(this.uri);
    delete = () => fs.rmSync(this.uri, { recursive: true });
    copy = async ({ uri }: Entry) => fs.copyFileSync(this.uri, uri, fs.constants.COPYFILE_EXCL);
    move = async ({ uri }: Entry) => fs.renameSync(this.uri, uri);
  }
  const Paths = {
    get cache() {
      return new Entry(mockDevice.cacheDirectory);
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (name: string, _options: unknown, directory: string) => {
    const Database = jest.requireActual('libsql');
    const connection = new Database(`${directory}/${name}`);
    const database = {
      execAsync: async (sql: string) => connection.exec(sql),
      getAllAsync: async (sql: string, params = []) => connection.prepare(sql).all(params),
      closeAsync: async () => void mockDevice.openDatabases.delete(database),
    };
    mockDevice.openDatabases.add(database);
    return database;
  },
}));

/** Installs an app version whose catalog holds one food, and returns the bundled file's path. */
async function installApp(hash: string, foodName: string): Promise<string> {
  const dataDirectory = createTemporaryDirectory();
  const outputPath = path.join(dataDirectory, 'foods.db');
  const importers = [createImporter([createSourceFood({ name: foodName })])];
  await buildCatalog({ edition: 'starter', importers, dataDirectory, outputPath, log: () => {} });
  mockDevice.assetHash = hash;
  mockDevice.downloadAsset.mockReturnValue(outputPath);
  return outputPath;
}

async function readFoodNames(): Promise<string[]> {
  const { foods } = await (await openBundledCatalog()).searchFoods({ query: '' });
  return foods.map(({ name }) => name);
}

let bundledPath: string;
let copyPath: string;

beforeEach(async () => {
  mockDevice.cacheDirectory = createTemporaryDirectory();
  mockDevice.downloadAsset.mockReset();
  mockDevice.openDatabases.clear();
  bundledPath = await installApp('first', 'Plum');
  copyPath = path.join(mockDevice.cacheDirectory, 'catalog', 'foods-first.db');
});

test('copies the catalog out of the bundle on the first launch', async () => {
  expect(await readFoodNames()).toEqual(['Plum']);
  expect([existsSync(bundledPath), existsSync(copyPath)]).toEqual([true, true]);
});

test('keeps one copy of an asset that was extracted to the cache', async () => {
  const extractedPath = path.join(mockDevice.cacheDirectory, 'ExponentAsset-first.db');
  copyFileSync(bundledPath, extractedPath);
  mockDevice.downloadAsset.mockReturnValue(extractedPath);

  expect(await readFoodNames()).toEqual(['Plum']);
  expect(existsSync(extractedPath)).toBe(false);
});

test('does not copy it again on a later launch', async () => {
  await openBundledCatalog();
  await openBundledCatalog();

  expect(mockDevice.downloadAsset).toHaveBeenCalledTimes(1);
});

test('replaces it after an app update', async () => {
  await openBundledCatalog();
  await installApp('second', 'Quince');

  expect(await readFoodNames()).toEqual(['Quince']);
  expect(readdirSync(path.dirname(copyPath))).toEqual(['foods-second.db']);
});

test.each<[string, () => void]>([
  ['missing', () => rmSync(copyPath)],
  ['empty', () => truncateSync(copyPath, 0)],
  ['cut in half', () => truncateSync(copyPath, statSync(copyPath).size / 2)],
  ['short of its last bytes', () => truncateSync(copyPath, statSync(copyPath).size - 10)],
  ['not a database', () => writeFileSync(copyPath, 'x'.repeat(5000))],
])('copies it again when the copy is %s', async (_title, damageCopy) => {
  mkdirSync(path.dirname(copyPath));
  copyFileSync(bundledPath, copyPath);
  damageCopy();

  expect(await readFoodNames()).toEqual(['Plum']);
  expect(statSync(copyPath).size).toBe(statSync(bundledPath).size);
  expect(mockDevice.openDatabases.size).toBe(1);
});

test('succeeds on a retry after a failed copy', async () => {
  mockDevice.downloadAsset.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(openBundledCatalog()).rejects.toThrow('No space left');

  expect(await readFoodNames()).toEqual(['Plum']);
});

test('opens the catalog for queries only', async () => {
  await openBundledCatalog();
  const [database] = mockDevice.openDatabases;

  await expect(database?.execAsync('DELETE FROM foods')).rejects.toMatchObject({
    message: expect.stringContaining('readonly'),
  });
});
