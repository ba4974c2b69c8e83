import { DuplicateNameError } from '../../../src/domain/logbook/DuplicateNameError.js';
import {
  deleteClient,
  getClient,
  listClients,
  saveClient,
} from '../../../src/services/logbook/clients.js';
import { listEntries } from '../../../src/services/logbook/entries.js';
import { deleteSite, listSites, saveSite } from '../../../src/services/logbook/sites.js';
import { seedLogbook } from '../../support/logbookFactory.js';
import { createTestContext } from '../../support/testContext.js';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const addClient = (name) => saveClient(context, { name, kind: 'client', notes: null });
const addSite = (clientId, name) => saveSite(context, { clientId, name, areaHa: null });
const getNames = (rows) => rows.map((row) => row.name);

describe('clients', () => {
  test.each([' peña ', 'Pen\u0303a'])('%j duplicates PEÑA', async (name) => {
    await addClient('PEÑA');
    await expect(addClient(name)).rejects.toThrow(DuplicateNameError);
  });

  test('Pena does not duplicate PEÑA', async () => {
    await addClient('PEÑA');
    await addClient('Pena');
    expect(getNames(await listClients(context.userDb))).toEqual(['Pena', 'PEÑA']);
  });

  test('a client cannot take the name of another', async () => {
    await addClient('Norte');
    const id = await addClient('Sur');
    await expect(saveClient(context, { id, name: 'NORTE' })).rejects.toThrow(DuplicateNameError);
  });

  test('changing the case of its name keeps the entries of a client', async () => {
    await seedLogbook(context.userDb, { entryCount: 3 });
    await saveClient(context, { id: 'client-1', name: 'RANCHO FICTICIO 1' });
    expect(await getClient(context.userDb, 'client-1')).toMatchObject({
      name: 'RANCHO FICTICIO 1',
      entryCount: 3,
    });
  });

  test("deleting a client deletes its sites and entries, and no other client's", async () => {
    await seedLogbook(context.userDb, { entryCount: 20, clientCount: 2 });
    await deleteClient(context, 'client-1');
    const owners = await context.userDb.query(
      'SELECT clientId FROM sites UNION SELECT clientId FROM logEntries',
    );
    expect(owners).toEqual([{ clientId: 'client-2' }]);
  });
});

describe('sites', () => {
  test('a client cannot have two sites of one name', async () => {
    const clientId = await addClient('Norte');
    await addSite(clientId, 'Lote 1');
    await expect(addSite(clientId, 'lote  1')).rejects.toThrow(DuplicateNameError);
  });

  test('two clients can each have a site of one name', async () => {
    await addSite(await addClient('Norte'), 'Lote 1');
    const clientId = await addClient('Sur');
    await addSite(clientId, 'Lote 1');
    expect(getNames(await listSites(context.userDb, clientId))).toEqual(['Lote 1']);
  });

  test('numbered sites are listed in numeric order', async () => {
    const clientId = await addClient('Norte');
    for (const name of ['Lote 10', 'Lote 2', 'Ébano']) await addSite(clientId, name);
    expect(getNames(await listSites(context.userDb, clientId))).toEqual([
      'Ébano',
      'Lote 2',
      'Lote 10',
    ]);
  });

  test('deleting a site keeps its entries, without a site', async () => {
    const { sites } = await seedLogbook(context.userDb, { entryCount: 5, sitesPerClient: 1 });
    await deleteSite(context, sites[0].id);
    const entries = await listEntries(context, {
      clientId: 'client-1',
      siteId: null,
      limit: 10,
      offset: 0,
    });
    expect(entries).toHaveLength(5);
  });
});
