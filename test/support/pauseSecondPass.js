/**
 * Runs in the page. Once a render creates an element while `selector` already has a match, ends
 * React's time slice and holds its scheduler's messages.
 */
const installRenderPause = (selector) => {
  const TIME_SLICE_MS = 5;
  const { postMessage } = MessagePort.prototype;
  const heldPorts = [];
  const readClock = performance.now.bind(performance);

  performance.now = () => readClock() + (window.isRenderPaused ? TIME_SLICE_MS : 0);
  document.createElement = (tagName) => {
    window.isRenderPaused ||= document.querySelector(selector) !== null;
    return Document.prototype.createElement.call(document, tagName);
  };
  MessagePort.prototype.postMessage = function (message) {
    if (window.isRenderPaused) heldPorts.push(this);
    else postMessage.call(this, message);
  };

  window.resumeRendering = () => {
    MessagePort.prototype.postMessage = postMessage;
    for (const port of heldPorts) port.postMessage(null);
  };
};

/**
 * Calls `performAction()`, whose first pass must mount `testID`, and pauses React in the middle of
 * the second pass, or after it if it cannot be interrupted. Returns `resumeRendering()`.
 */
export const pauseSecondPass = async (page, testID, performAction) => {
  await page.evaluate(installRenderPause, `[data-testid="${testID}"]`);
  await performAction();
  await page.waitForFunction(() => window.isRenderPaused);
  return () => page.evaluate(() => window.resumeRendering());
};
