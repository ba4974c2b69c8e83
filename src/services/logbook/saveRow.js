import { generateId } from '../database/generateId.js';
import { insertRows } from '../database/sql.js';

/** Sets the given columns of the row `id`, and returns the number of rows changed. */
export const updateRow = (executor, tableName, { id, ...columns }) => {
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  return executor.execute(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
};

/**
 * Updates the row `id`, or inserts one when `id` is absent or was deleted meanwhile. Sets the
 * timestamps from `now` and returns the id.
 */
export const saveRow = async (executor, tableName, { id, ...columns }, now) => {
  const updatedAt = now.toISOString();
  if (id && (await updateRow(executor, tableName, { ...columns, id, updatedAt })) > 0) return id;
  const row = {
    ...columns,
    id: id ?? (await generateId(executor)),
    createdAt: updatedAt,
    updatedAt,
  };
  await insertRows(executor, tableName, Object.keys(row), [Object.values(row)]);
  return row.id;
};
