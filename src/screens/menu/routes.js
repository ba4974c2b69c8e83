import AboutScreen from './AboutScreen.js';
import ContactScreen from './ContactScreen.js';
import DisclaimerScreen from './DisclaimerScreen.js';
import ManualPageScreen from './ManualPageScreen.js';
import ManualScreen from './ManualScreen.js';
import MenuScreen from './MenuScreen.js';
import PoisoningScreen from './PoisoningScreen.js';

export default {
  Menu: { component: MenuScreen, path: 'menu' },
  Manual: { component: ManualScreen, path: 'manual' },
  ManualPage: { component: ManualPageScreen },
  Contact: { component: ContactScreen, path: 'contact', hidesTabBar: true },
  Poisoning: { component: PoisoningScreen, path: 'poisoning' },
  Disclaimer: { component: DisclaimerScreen, path: 'disclaimer' },
  About: { component: AboutScreen, path: 'about' },
};
