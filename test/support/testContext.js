import { withLegacySqliteCheck } from './legacySqliteCheck.js';
import { createNodeContext } from './nodeContext.js';

const openContexts = [];

afterAll(() => Promise.all(openContexts.map((context) => context.destroy())));

/** `createNodeContext` for Jest: checks all SQL on the old SQLite, and cleans up after the file. */
export const createTestContext = async ({ wrapSqlite = (sqlite) => sqlite, ...options } = {}) => {
  const context = await createNodeContext({
    ...options,
    wrapSqlite: (sqlite) => wrapSqlite(withLegacySqliteCheck(sqlite)),
  });
  openContexts.push(context);
  return context;
};
