/** Runs in the page: appends to `window.renderLog` the name of each component that re-renders. */
const installCommitHook = () => {
  const PERFORMED_WORK_FLAG = 1;
  const visitFiber = (fiber) => {
    if (!fiber.alternate) return;
    if (fiber.flags & PERFORMED_WORK_FLAG) window.renderLog.push(fiber.type?.name);
    if (fiber.child === fiber.alternate.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  };
  window.renderLog = [];
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
  };
};

/** Logs re-renders through React's DevTools hook, from the next load of `page`. */
export const installRenderLog = (page) => page.addInitScript(installCommitHook);

/** Runs `action` and returns the names of the components that it re-rendered, once per render. */
export const recordRenders = async (page, action) => {
  await page.evaluate(() => window.renderLog.splice(0));
  await action();
  return page.evaluate(() => window.renderLog);
};
