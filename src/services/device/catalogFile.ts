import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createCatalog } from '@/catalog/createCatalog';
import type { Catalog } from '@/catalog/types';

import catalogModuleId from '../../../assets/foods.db';

/** Opens `file` for queries only. Throws when it is not a complete catalog. */
async function openCatalogFile(directory: Directory, file: File): Promise<Catalog> {
  const database = await openDatabaseAsync(
    file.name,
    // expo-sqlite's default on close also finalizes FTS5's own statements, which FTS5 then frees again.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    directory.uri,
  );
  try {
    await database.execAsync('PRAGMA query_only = ON');
    const [header] = await database.getAllAsync<{ size: number }>(
      'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size',
    );
    if (header?.size !== file.size) {
      throw new Error(`${file.name} has ${file.size} bytes, but its header says ${header?.size}`);
    }
    const catalog = createCatalog(database);
    await catalog.getInfo();
    return catalog;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function copyAsset({ name, type, hash, uri }: Asset, destination: File): Promise<void> {
  // A new instance, because an Asset that was downloaded once does not notice that its file moved.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`The asset ${name}.${type} has no local file`);

  // An iOS build has the asset in its read-only bundle. Android and Expo Go have just extracted or
  // downloaded it to the cache, and moving it from there avoids keeping the catalog twice.
  const source = new File(localUri);
  if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination);
  else await source.copy(destination);
}

/**
 * Opens the catalog that ships with the app. Its working copy is in the cache directory, which
 * backups leave out, under the asset's content hash, so that an app update replaces it.
 */
export async function openBundledCatalog(): Promise<Catalog> {
  const asset = Asset.fromModule(catalogModuleId);
  if (asset.hash === null) throw new Error('The catalog asset has no content hash');
  const directory = new Directory(Paths.cache, 'catalog');
  const fileName = `foods-${asset.hash}.db`;

  const existingFile = new File(directory, fileName);
  if (existingFile.exists) {
    // A damaged copy holds no user data, so it is replaced like a missing one.
    const catalog = await openCatalogFile(directory, existingFile).catch(() => null);
    if (catalog) return catalog;
  }

  // Earlier versions go first, to make room for the new one.
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  await copyAsset(asset, file);
  return openCatalogFile(directory, file);
}
