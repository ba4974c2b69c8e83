import LogbookScreen from './LogbookScreen.js';

export default {
  Logbook: { component: LogbookScreen },
};
