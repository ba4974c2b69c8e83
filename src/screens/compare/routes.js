import CompareScreen from './CompareScreen.js';

export default {
  Compare: { component: CompareScreen, path: 'compare' },
};
