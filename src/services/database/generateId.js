/** Generates a version 4 UUID from SQLite's random source, because Hermes has no `crypto`. */
export const generateId = async (executor) => {
  const { hex } = await executor.queryOne('SELECT lower(hex(randomblob(16))) AS hex');
  const variantDigit = '89ab'[parseInt(hex[16], 16) % 4];
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `${variantDigit}${hex.slice(17, 20)}`,
    hex.slice(20),
  ].join('-');
};
