// Runs an update and sends itself SIGKILL before the statement that `killPattern` matches.
// Usage: node runKilledUpdate.js <directory> <baseUrl> <killPattern>
import { createCatalogUpdater } from '../../src/services/update/catalogUpdater.js';
import { createOnlineServices } from './catalogApi.js';
import { createNodeContext } from './nodeContext.js';
import { interceptStatements } from './sqliteFaults.js';

const [directory, baseUrl, killPattern] = process.argv.slice(2);

const context = await createNodeContext({
  directory,
  ...createOnlineServices(baseUrl),
  wrapSqlite: interceptStatements((statement) => {
    if (new RegExp(killPattern).test(statement)) process.kill(process.pid, 'SIGKILL');
  }),
});
await createCatalogUpdater(context).checkIfDue();
