import ClientDetailScreen from './ClientDetailScreen.js';
import ClientFormScreen from './ClientFormScreen.js';
import EntryDetailScreen from './EntryDetailScreen.js';
import EntryFormScreen from './entryForm/EntryFormScreen.js';
import IntervalsFormScreen from './IntervalsFormScreen.js';
import LogbookScreen from './LogbookScreen.js';
import SiteDetailScreen from './SiteDetailScreen.js';
import SiteFormScreen from './SiteFormScreen.js';
import SiteListScreen from './SiteListScreen.js';

export default {
  Logbook: { component: LogbookScreen },
  ClientDetail: { component: ClientDetailScreen },
  ClientForm: { component: ClientFormScreen, hidesTabBar: true },
  SiteList: { component: SiteListScreen },
  SiteDetail: { component: SiteDetailScreen },
  SiteForm: { component: SiteFormScreen, hidesTabBar: true },
  EntryDetail: { component: EntryDetailScreen },
  EntryForm: { component: EntryFormScreen, hidesTabBar: true },
  IntervalsForm: { component: IntervalsFormScreen, hidesTabBar: true },
};
