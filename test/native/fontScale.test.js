import { Dimensions } from 'react-native';
import { findElement, renderApp } from './appDriver.js';

test.each([
  { fontScale: 1, columnCount: 3, expectedMinWidth: '31%' },
  { fontScale: 1.5, columnCount: 2, expectedMinWidth: '48.5%' },
])(
  "at font scale $fontScale, Home's product types form $columnCount columns",
  async ({ fontScale, expectedMinWidth }) => {
    Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });

    renderApp();

    expect(await findElement('TypeChip')).toHaveStyle({ minWidth: expectedMinWidth });
  },
);
