import fs from 'node:fs';
import path from 'node:path';
import dayjs from 'dayjs';
import { computeShortHash } from '../compile/keys.js';
import { replaceTextFile } from '../replaceFile.js';

const MAX_AGE_HOURS = 48;

/** Creates the on-disk store of the pages downloaded from `url`, from which a refresh resumes. */
export const createPageCache = ({ cacheDirectory, url, clock }) => {
  const directory = path.join(cacheDirectory, computeShortHash(url));
  const getFilePath = (offset) => path.join(directory, `${offset}.json`);

  return {
    /** Offsets shift when the list changes, so a page is valid only for its `totalCount`. */
    findPage: (offset, totalCount) => {
      if (!fs.existsSync(getFilePath(offset))) return null;
      const page = JSON.parse(fs.readFileSync(getFilePath(offset), 'utf8'));
      const isRecent = dayjs(clock.now()).diff(page.downloadedAt, 'hour') < MAX_AGE_HOURS;
      return isRecent && page.totalCount === totalCount ? page : null;
    },
    savePage: (page) => replaceTextFile(getFilePath(page.offset), JSON.stringify(page)),
    clear: () => fs.rmSync(directory, { recursive: true, force: true }),
  };
};
