/** Clicks a temporary anchor with the given properties. */
export const clickAnchor = (properties) => {
  const anchor = Object.assign(document.createElement('a'), properties);
  document.body.append(anchor);
  anchor.click();
  anchor.remove();
};

let hasLinkHandlers = true;

/** Sets whether the simulated phone has apps for `mailto:` and `tel:`, which a browser cannot tell. */
export const setHasLinkHandlers = (value) => {
  hasLinkHandlers = value;
};

/** The `links` service. */
export const links = {
  openUrl: async (url) => {
    if (hasLinkHandlers) clickAnchor({ href: url });
    return hasLinkHandlers;
  },
};
