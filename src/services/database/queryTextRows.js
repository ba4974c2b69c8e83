const UNIT_SEPARATOR = '\u001f';

/**
 * Selects rows of many text columns. A driver's cost is mostly per value, so SQLite joins each row
 * into one value, which is split here. An empty text may be returned as null.
 * @param {object} executor - A database or a transaction's executor.
 * @param {Object<string, string>} columns - The SQL expression of each key of a row.
 * @param {string} clausesSql - The statement from its FROM clause on.
 * @param {Array} params - The parameters of `clausesSql`.
 */
export const queryTextRows = async (executor, columns, clausesSql, params) => {
  const keys = Object.keys(columns);
  const format = keys.map(() => '%s').join(UNIT_SEPARATOR);
  const joinedRows = await executor.query(
    `SELECT printf('${format}', ${Object.values(columns).join(', ')}) AS text ${clausesSql}`,
    params,
  );
  const valueLists = joinedRows.map(({ text }) => text.split(UNIT_SEPARATOR));

  const hasSeparatorInValue = valueLists.some((values) => values.length !== keys.length);
  if (hasSeparatorInValue) {
    const columnsSql = keys.map((key) => `${columns[key]} AS ${key}`).join(', ');
    return executor.query(`SELECT ${columnsSql} ${clausesSql}`, params);
  }

  const nullRow = Object.fromEntries(keys.map((key) => [key, null]));
  return valueLists.map((values) => {
    const row = { ...nullRow };
    for (let index = 0; index < keys.length; index += 1) {
      if (values[index] !== '') row[keys[index]] = values[index];
    }
    return row;
  });
};
