import path from 'node:path';

/** The only project files that a release bundle may contain. */
const SHIPPED_PATH =
  /^(node_modules\/|src\/|(index\.js|App\.js|app\.json|catalog\/sources\/release\.json)$)/;

/**
 * Returns the modules of a bundle that are not part of the app, such as those in `dev/`.
 * @param {string[]} sources - The `sources` of Metro's source map. Virtual modules are not absolute.
 */
export const listForeignSources = (sources) =>
  sources
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter((source) => !SHIPPED_PATH.test(source));
