const blobsByPath = new Map();

/** Returns the content of the in-memory file at `path`. */
export const getBlob = (path) => {
  if (!blobsByPath.has(path)) throw new Error(`ENOENT: no such file: ${path}`);
  return blobsByPath.get(path);
};

const promptForFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** The `files` service, in memory. */
export const files = {
  getCachePath: (fileName) => `/cache/${fileName}`,
  readText: async (path) => getBlob(path).text(),
  writeText: async (path, text) => {
    blobsByPath.set(path, new Blob([text]));
  },
  appendText: async (path, text) => {
    blobsByPath.set(path, new Blob([blobsByPath.get(path) ?? '', text]));
  },
  deleteFile: async (path) => {
    blobsByPath.delete(path);
  },
  pickFile: async () => {
    const file = await promptForFile();
    if (!file) return null;
    const path = `/picked/${file.name}`;
    blobsByPath.set(path, file);
    return { path, size: file.size };
  },
};
