import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import noop from 'lodash-es/noop.js';
import { indexNextBatch } from '../../services/systemSearch/indexCatalog.js';
import { buildShortcutItems } from '../../services/systemSearch/shortcuts.js';
import { useFavourites } from '../favourites/useFavourites.js';
import { useRecentProducts } from '../recents/useRecentProducts.js';
import { useAppContext } from '../useAppContext.js';
import { useCatalogMeta } from '../useCatalogMeta.js';

/** Indexing pauses this long after a screen queries data, so that it never competes with input. */
const IDLE_DELAY_MS = 1500;
const BATCH_DELAY_MS = 50;

const useCatalogIndexing = () => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const catalogVersion = useCatalogMeta().data?.version;

  useEffect(() => {
    if (catalogVersion === undefined) return undefined;
    let isCancelled = false;
    let hasNewQuery = false;
    let timer;
    const runBatch = async () => {
      if (hasNewQuery) {
        hasNewQuery = false;
        timer = setTimeout(runBatch, IDLE_DELAY_MS);
        return;
      }
      // A failure ends this run. The next launch resumes from the stored progress.
      const hasMore = await indexNextBatch(context).catch(() => false);
      if (hasMore && !isCancelled) timer = setTimeout(runBatch, BATCH_DELAY_MS);
    };
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'added') hasNewQuery = true;
    });
    timer = setTimeout(runBatch, IDLE_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [context, queryClient, catalogVersion]);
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
