import CalculatorScreen from './CalculatorScreen.js';

export default {
  Calculator: { component: CalculatorScreen, path: 'calculator', hidesTabBar: true },
};
