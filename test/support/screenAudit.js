import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;

/** Runs in the page: lists axe's serious and critical violations. */
const findAxeViolations = async () => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 200)}`));
};

/** Runs in the page: lists small touch targets, text outside the screen and missing translations. */
const findLayoutViolations = (minTargetSize) => {
  const selectVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const isTooSmall = (element) =>
    Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize;
  const isOutsideScreen = (element) => {
    const { left, right } = element.getBoundingClientRect();
    // A segment bar scrolls sideways.
    return (left < 0 || right > window.innerWidth + 1) && !element.closest('[role="tablist"]');
  };
  const isUntranslated = (element) =>
    /\[missing|%\{|\b(undefined|null|NaN)\b|Invalid Date/.test(element.textContent);
  const describeAll = (problem, elements) =>
    elements.map((element) => `${problem}: ${element.ariaLabel ?? element.textContent}`);

  const targets = selectVisible('button, a, input, [role=radio], [role=checkbox], [role=tab]');
  const texts = selectVisible('[dir="auto"]');
  return [
    ...describeAll('small target', targets.filter(isTooSmall)),
    ...describeAll('outside the screen', [...targets, ...texts].filter(isOutsideScreen)),
    ...describeAll('untranslated', texts.filter(isUntranslated)),
  ];
};

/** Returns the accessibility and layout violations of the screen that `page` shows. */
export const auditScreen = async (page) => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return [
    ...(await page.evaluate(findAxeViolations)),
    ...(await page.evaluate(findLayoutViolations, MIN_TARGET_SIZE)),
  ];
};
