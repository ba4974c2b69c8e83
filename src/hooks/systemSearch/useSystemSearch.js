import { useEffect } from 'react';
import noop from 'lodash-es/noop.js';
import { indexNextBatch } from '../../services/systemSearch/indexCatalog.js';
import { buildShortcutItems } from '../../services/systemSearch/shortcuts.js';
import { useFavourites } from '../favourites/useFavourites.js';
import { useRecentProducts } from '../recents/useRecentProducts.js';
import { useAppContext } from '../useAppContext.js';
import { useCatalogMeta } from '../useCatalogMeta.js';

/** The delays leave the JavaScript thread and the catalog to the first screen, and then to input. */
const START_DELAY_MS = 1500;
const BATCH_DELAY_MS = 50;

const useCatalogIndexing = () => {
  const context = useAppContext();
  const catalogVersion = useCatalogMeta().data?.version;

  useEffect(() => {
    if (catalogVersion === undefined) return undefined;
    let isCancelled = false;
    let timer;
    const runBatch = async () => {
      // A failure ends this run. The next launch resumes from the stored progress.
      const hasMore = await indexNextBatch(context).catch(() => false);
      if (hasMore && !isCancelled) timer = setTimeout(runBatch, BATCH_DELAY_MS);
    };
    timer = setTimeout(runBatch, START_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [context, catalogVersion]);
};

const useLauncherShortcuts = () => {
  const { systemSearch } = useAppContext();
  const favourites = useFavourites().data;
  const recentProducts = useRecentProducts().data;

  useEffect(() => {
    if (!favourites || !recentProducts) return;
    systemSearch.setShortcuts(buildShortcutItems(favourites, recentProducts)).catch(noop);
  }, [systemSearch, favourites, recentProducts]);
};

/** Keeps the system's search index and the launcher shortcuts current. Mount it once. */
export const useSystemSearch = () => {
  useCatalogIndexing();
  useLauncherShortcuts();
};
