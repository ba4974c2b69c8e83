/** Locates the elements with `testID` on the current screen. Other tabs and lower screens stay mounted. */
export const getVisible = (page, testID) =>
  page.locator(`[data-testid="${testID}"]:not([aria-hidden="true"] *)`).filter({ visible: true });
