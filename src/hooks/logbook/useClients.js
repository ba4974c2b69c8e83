import {
  deleteClient,
  getClient,
  listClients,
  saveClient,
} from '../../services/logbook/clients.js';
import { useFormMutation, useLogbookMutation, useLogbookQuery } from './logbookQueries.js';

/** Queries the clients by name: `{id, name, kind, notes, entryCount, lastEntryDate}`. */
export const useClients = () => useLogbookQuery(['clients'], ({ userDb }) => listClients(userDb));

/** Queries one client. The data is null when it does not exist. */
export const useClient = (clientId) =>
  useLogbookQuery(['client', clientId], ({ userDb }) => getClient(userDb, clientId));

/** The form mutation that saves a client. */
export const useSaveClient = () => useFormMutation(saveClient);

/** The mutation that deletes a client by id. */
export const useDeleteClient = () => useLogbookMutation(deleteClient);
