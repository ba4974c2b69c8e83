import BrowseScreen from './BrowseScreen.js';

export default {
  Browse: { component: BrowseScreen },
};
