import HomeScreen from './HomeScreen.js';

export default {
  Home: { component: HomeScreen },
};
