import HomeScreen from './HomeScreen.js';
import SearchMatchesScreen from './SearchMatchesScreen.js';

export default {
  Home: { component: HomeScreen },
  SearchMatches: { component: SearchMatchesScreen },
};
