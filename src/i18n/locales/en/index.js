import commonStrings from './common.js';
import searchStrings from './search.js';
import browseStrings from './browse.js';
import filterStrings from './filter.js';
import productStrings from './product.js';
import compareStrings from './compare.js';
import favouritesStrings from './favourites.js';
import calculatorStrings from './calculator.js';
import logbookStrings from './logbook.js';
import exportStrings from './export.js';
import backupStrings from './backup.js';
import updateStrings from './update.js';
import menuStrings from './menu.js';
import manualStrings from './manual.js';

export default {
  ...commonStrings,
  ...searchStrings,
  ...browseStrings,
  ...filterStrings,
  ...productStrings,
  ...compareStrings,
  ...favouritesStrings,
  ...calculatorStrings,
  ...logbookStrings,
  ...exportStrings,
  ...backupStrings,
  ...updateStrings,
  ...menuStrings,
  ...manualStrings,
};
