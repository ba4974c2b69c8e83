import { useCallback } from 'react';
import { keepPreviousData } from '@tanstack/react-query';
import { toLocalDate } from '../../domain/dates.js';
import { buildSiteStatuses } from '../../domain/logbook/siteStatus.js';
import { deleteSite, listSites, saveSite } from '../../services/logbook/sites.js';
import { getStatusRows } from '../../services/logbook/statusRows.js';
import { useAppContext } from '../useAppContext.js';
import {
  useFormMutation,
  useLogbookMutation,
  useLogbookPrefetch,
  useLogbookQuery,
} from './logbookQueries.js';
import { useNow } from './useNow.js';

const getStatusKey = (clientId, today) => ['status', clientId, today];

/** Queries the sites of a client by name. */
export const useSites = (clientId) =>
  useLogbookQuery(['sites', clientId], ({ userDb }) => listSites(userDb, clientId));

/** Queries the status rows of `clientId` and selects `buildStatus(rows, now)` as the clock advances. */
const useStatusQuery = (clientId, buildStatus) => {
  const now = useNow();
  const today = toLocalDate(now);
  return useLogbookQuery(
    getStatusKey(clientId, today),
    ({ userDb }) => getStatusRows(userDb, { today, clientId }),
    {
      select: useCallback((rows) => buildStatus(rows, now), [buildStatus, now]),
      placeholderData: keepPreviousData,
      structuralSharing: false,
    },
  );
};

/** Queries the current status of each site of one client, or of all clients. */
export const useSiteStatuses = (clientId) => useStatusQuery(clientId, buildSiteStatuses);

/** Queries the current status of one site. The data is null when the site does not exist. */
export const useSiteStatus = ({ clientId, siteId }) => {
  const buildStatus = useCallback(
    (rows, now) => {
      const sites = rows.sites.filter(
        (site) => site.clientId === clientId && site.siteId === siteId,
      );
      return buildSiteStatuses({ ...rows, sites }, now)[0] ?? null;
    },
    [clientId, siteId],
  );
  return useStatusQuery(clientId, buildStatus);
};

/** Returns `prefetchStatus(clientId)`, after which `useSiteStatuses` has its data at once. */
export const useStatusPrefetch = () => {
  const { clock } = useAppContext();
  const prefetch = useLogbookPrefetch();
  return (clientId) => {
    const today = toLocalDate(clock.now());
    prefetch(getStatusKey(clientId, today), ({ userDb }) =>
      getStatusRows(userDb, { today, clientId }),
    );
  };
};

/** The form mutation that saves a site. */
export const useSaveSite = () => useFormMutation(saveSite);

/** The mutation that deletes a site by id. */
export const useDeleteSite = () => useLogbookMutation(deleteSite);
