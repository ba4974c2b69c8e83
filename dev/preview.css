@font-face {
  font-family: DMSans-Regular;
  src: url('../src/assets/fonts/DMSans-Regular.ttf');
}

@font-face {
  font-family: DMSans-Italic;
  src: url('../src/assets/fonts/DMSans-Italic.ttf');
}

@font-face {
  font-family: DMSans-Medium;
  src: url('../src/assets/fonts/DMSans-Medium.ttf');
}

@font-face {
  font-family: DMSans-Bold;
  src: url('../src/assets/fonts/DMSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/*
 * Covered screens and inactive tabs are hidden and keep their layout, as on a phone. Under
 * `display: none` a list measures its rows as empty, and mounts all of them.
 */
#root :is([style*='display: none'], [aria-hidden='true'][style*='background-color']) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* A covered logbook list measures its rows after a save, which is slow inside skipped content. */
#root [style*='display: none']:has([data-testid='SitePreviewList']) {
  content-visibility: visible;
}

#panel {
  display: none;
}

/* A wide window shows a phone frame, with the controls beside it. */
@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #1d2a2b;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin-right: 340px;
    border-radius: 4px;
    box-shadow: 0 0 0 12px #060b0b;
    /* Makes the frame the containing block of fixed-position modals. */
    transform: translateZ(0);
  }

  #panel {
    position: absolute;
    top: 0;
    left: calc(100% + 52px);
    display: grid;
    align-content: start;
    gap: 16px;
    width: 290px;
    max-height: 100%;
    overflow-y: auto;
    color: #e6f5f2;
    color-scheme: dark;
    font:
      14px/1.45 DMSans-Regular,
      sans-serif;
  }

  #panel section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 6px;
    background: #28393a;
  }

  #panel h2 {
    margin: 0;
    font:
      16px DMSans-Bold,
      sans-serif;
  }

  #panel :is(button, select, input:not([type='checkbox'])) {
    box-sizing: border-box;
    width: 100%;
    padding: 8px;
    font: inherit;
  }
}
