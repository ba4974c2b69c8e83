import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
};

/** Runs in the page: emulates the system text size by scaling the rules that the renderer inserts. */
const installTextScale = (textScale) => {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_match, property, size) => `${property}:${size * textScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
};

/** Runs in the page: collects `mailto:` and `tel:` links in `window.openedUrls`, unopened. */
const installLinkRecorder = () => {
  window.openedUrls = [];
  document.addEventListener('click', (event) => {
    if (!/^(mailto|tel):/.test(event.target.href)) return;
    event.preventDefault();
    window.openedUrls.push(event.target.href);
  });
};

/** Launches the installed Chromium, headless. */
export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });

/**
 * Opens a blank page that emulates a phone in Mexico with empty storage.
 * @param {object} browser - The result of `launchChromium`.
 * @param {object} [options] - `width`, `height`, `textScale`, `now` (the device clock at launch),
 *   and Playwright context options such as `locale` and `colorScheme`.
 */
export const createPhonePage = async (
  browser,
  { width = 360, height = 740, textScale, now, ...contextOptions } = {},
) => {
  const context = await browser.newContext({
    viewport: { width, height },
    locale: 'es-MX',
    timezoneId: 'America/Mexico_City',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  await context.addInitScript(installLinkRecorder);
  if (textScale) await context.addInitScript(installTextScale, textScale);
  if (now) await context.clock.install({ time: now });
  return context.newPage();
};
