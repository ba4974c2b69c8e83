import { openCatalogStore } from './catalog/catalogStore.js';
import { openSettingsStore } from './database/settingsStore.js';
import { createUserStore } from './database/userStore.js';
import { replaceCatalogAndRecordChanges } from './update/favouriteChanges.js';

/**
 * Opens the app's stores. The result is the `context` that services receive: the platform services
 * from the entry point, plus `catalog`, `userDb` and `settings`.
 */
export const createAppContext = async (services) => {
  const { sqlite, appInfo } = services;
  const settings = await openSettingsStore(sqlite);
  const userDb = createUserStore(services);
  try {
    const bundledVersion = appInfo.bundledCatalogVersion;
    const upgradeCatalog = (storedCatalog) =>
      replaceCatalogAndRecordChanges({ settings, userDb, catalog: storedCatalog }, bundledVersion);
    const catalog = await openCatalogStore({ sqlite, settings, bundledVersion, upgradeCatalog });
    return { ...services, settings, catalog, userDb };
  } catch (error) {
    await Promise.all([settings.close(), userDb.close()]);
    throw error;
  }
};
