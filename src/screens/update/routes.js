import CatalogUpdateScreen from './CatalogUpdateScreen.js';

export default {
  CatalogUpdate: { component: CatalogUpdateScreen, path: 'update' },
};
