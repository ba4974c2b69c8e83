/**
 * Applies the pending migrations, each in its own transaction. `PRAGMA user_version` holds the
 * number of migrations applied.
 * @param {object} database - The result of `createDatabase`.
 * @param {string[][]} migrations - The statements of each migration, in order.
 */
export const runMigrations = async (database, migrations) => {
  const { user_version: appliedCount } = await database.queryOne('PRAGMA user_version');
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than the supported ${migrations.length}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await database.transaction(async (transaction) => {
      for (const statement of migrations[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
