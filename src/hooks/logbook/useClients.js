import {
  deleteClient,
  getClient,
  listClients,
  saveClient,
} from '../../services/logbook/clients.js';
import {
  useFormMutation,
  useLogbookMutation,
  useLogbookPrefetch,
  useLogbookQuery,
} from './logbookQueries.js';
import { useStatusPrefetch } from './useSites.js';

const getClientKey = (clientId) => ['client', clientId];

/** Queries the clients by name: `{id, name, kind, notes, entryCount, lastEntryDate}`. */
export const useClients = () => useLogbookQuery(['clients'], ({ userDb }) => listClients(userDb));

/** Queries one client. The data is null when it does not exist. */
export const useClient = (clientId) =>
  useLogbookQuery(getClientKey(clientId), ({ userDb }) => getClient(userDb, clientId));

/** Returns `prefetchClient(clientId)`, which loads the client and the status of its sites. */
export const useClientPrefetch = () => {
  const prefetch = useLogbookPrefetch();
  const prefetchStatus = useStatusPrefetch();
  return (clientId) => {
    prefetch(getClientKey(clientId), ({ userDb }) => getClient(userDb, clientId));
    prefetchStatus(clientId);
  };
};

/** The form mutation that saves a client. */
export const useSaveClient = () => useFormMutation(saveClient);

/** The mutation that deletes a client by id. */
export const useDeleteClient = () => useLogbookMutation(deleteClient);
