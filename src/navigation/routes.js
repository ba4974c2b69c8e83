import omit from 'lodash-es/omit.js';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import homeRoutes from '../screens/home/routes.js';
import browseRoutes from '../screens/browse/routes.js';
import productRoutes from '../screens/product/routes.js';
import compareRoutes from '../screens/compare/routes.js';
import favouritesRoutes from '../screens/favourites/routes.js';
import calculatorRoutes from '../screens/calculator/routes.js';
import logbookRoutes from '../screens/logbook/routes.js';
import exportRoutes from '../screens/export/routes.js';
import updateRoutes from '../screens/update/routes.js';
import backupRoutes from '../screens/backup/routes.js';
import menuRoutes from '../screens/menu/routes.js';

/** Every screen by route name: `{component, path?, hidesTabBar?}`. `path` makes it a deep link. */
export const ROUTES = {
  ...homeRoutes,
  ...browseRoutes,
  ...productRoutes,
  ...compareRoutes,
  ...favouritesRoutes,
  ...calculatorRoutes,
  ...logbookRoutes,
  ...exportRoutes,
  ...updateRoutes,
  ...backupRoutes,
  ...menuRoutes,
};

export const TABS = [
  { name: 'HomeTab', rootRoute: 'Home', path: '', labelKey: 'tab_home', icon: House },
  {
    name: 'BrowseTab',
    rootRoute: 'Browse',
    path: 'browse',
    labelKey: 'tab_browse',
    icon: LibraryBig,
  },
  {
    name: 'FavouritesTab',
    rootRoute: 'Favourites',
    path: 'favourites',
    labelKey: 'tab_favourites',
    icon: Star,
  },
  {
    name: 'LogbookTab',
    rootRoute: 'Logbook',
    path: 'logbook',
    labelKey: 'tab_logbook',
    icon: NotebookPen,
  },
];

/** The screens that every tab's stack can push. */
export const SHARED_ROUTES = omit(
  ROUTES,
  TABS.map((tab) => tab.rootRoute),
);
