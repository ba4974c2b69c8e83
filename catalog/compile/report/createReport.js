/**
 * Creates the collector of what the compiler omits, decides between sources and asks an editor to
 * look at. Each entry is `{fileName, rowNumber, columnName, message}`.
 */
export const createReport = () => {
  const entries = { omissions: [], conflicts: [], warnings: [] };
  const addEntry = (listName, { fileName, rowNumber }, columnName, message) => {
    entries[listName].push({ fileName, rowNumber, columnName, message });
  };
  return {
    entries,
    addOmission: (row, message) => addEntry('omissions', row, null, message),
    addConflict: (row, columnName, message) => addEntry('conflicts', row, columnName, message),
    addWarning: (row, columnName, message) => addEntry('warnings', row, columnName, message),
  };
};
