import Share from 'react-native-share';
import { toFileUrl } from './files.js';

/** The `share` service, on react-native-share. `path` must be in the cache directory. */
export const share = {
  shareFile: async ({ path, mimeType, title }) => {
    const { success } = await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      title,
      failOnCancel: false,
    });
    return success;
  },
};
