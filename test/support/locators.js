/** Locates the visible elements with `testID`. Screens lower in a stack stay mounted but hidden. */
export const getVisible = (page, testID) => page.getByTestId(testID).filter({ visible: true });

/** Waits until `locator` is visible and contains `text`, then returns its whole text. */
export const waitForText = (locator, text) =>
  locator.filter({ hasText: text, visible: true }).first().innerText();

/** Scrolls the virtualized `list` down until it mounts `row`. */
export const scrollUntilVisible = async (list, row) => {
  await list.hover();
  while (!(await row.isVisible())) await list.page().mouse.wheel(0, 200);
};
