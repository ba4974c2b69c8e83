/** Clicks a temporary anchor with the given properties. */
export const clickAnchor = (properties) => {
  const anchor = Object.assign(document.createElement('a'), properties);
  document.body.append(anchor);
  anchor.click();
  anchor.remove();
};

/** The `links` service. A browser cannot tell whether an app handled the link. */
export const links = {
  openUrl: async (url) => {
    clickAnchor({ href: url });
    return true;
  },
};
