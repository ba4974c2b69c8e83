import fs from 'node:fs';
import { directories, IS_IOS } from './device.js';

const PICKED_URI_PREFIX = IS_IOS ? 'bookmark://' : 'content://';

/** Returns the URI that the picker gives for `filePath`. Only `copyFile` resolves it. */
export const toPickedUri = (filePath) => PICKED_URI_PREFIX + filePath;

/** NSFileManager neither copies nor moves onto an existing file. */
const assertWritable = (targetPath) => {
  if (IS_IOS && fs.existsSync(targetPath)) throw new Error(`${targetPath} already exists`);
};

/** The native side of @dr.pogodin/react-native-fs. File contents cross the bridge as base64. */
export const fileSystemModule = {
  getConstants: () => ({
    CachesDirectoryPath: directories.cache,
    DocumentDirectoryPath: directories.documents,
    LibraryDirectoryPath: directories.library,
  }),
  exists: async (filePath) => fs.existsSync(filePath),
  stat: async (filePath) => ({ size: fs.statSync(filePath).size }),
  readFile: async (filePath) => fs.readFileSync(filePath, 'base64'),
  writeFile: async (filePath, base64) => fs.writeFileSync(filePath, base64, 'base64'),
  appendFile: async (filePath, base64) => fs.appendFileSync(filePath, base64, 'base64'),
  unlink: async (filePath) => fs.unlinkSync(filePath),
  moveFile: async (sourcePath, targetPath) => {
    assertWritable(targetPath);
    fs.renameSync(sourcePath, targetPath);
  },
  copyFile: async (sourceUri, targetPath) => {
    assertWritable(targetPath);
    fs.copyFileSync(sourceUri.replace(PICKED_URI_PREFIX, ''), targetPath);
  },
  pickFile: jest.fn(async () => []),
};
