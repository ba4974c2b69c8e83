import fs from 'node:fs';
import path from 'node:path';
import { darkTheme, lightTheme } from '../../src/themes/themes.js';
import { launchChromium } from '../../test/support/chromium.js';
import { createColorResources, createSvg, createVectorDrawable } from './artwork.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Fitoteca/Images.xcassets';

/** The icon sizes of Android 7, which has no adaptive icons. */
const LEGACY_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const SPLASH_MARK_POINTS = 120;
const IOS_APPEARANCES = [
  { name: 'light', colors: lightTheme.colors },
  {
    name: 'dark',
    colors: darkTheme.colors,
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
  },
];
const ICON = { color: lightTheme.colors.action, background: lightTheme.colors.header, margin: 10 };

const writeFile = (filePath, content) => {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
};

const writePng = async (page, filePath, size, svgOptions) => {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(createSvg(svgOptions));
  await page.screenshot({ path: filePath, omitBackground: true });
};

const writeAssetContents = (assetName, contents) =>
  writeFile(
    `${IOS_ASSETS}/${assetName}/Contents.json`,
    `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

const writeAndroidResources = async (page) => {
  const toBrandColors = ({ colors }) => ({
    brand_action: colors.action,
    brand_header: colors.header,
  });
  const xmlFiles = {
    'values/colors.xml': createColorResources({
      ...toBrandColors(lightTheme),
      launcher_background: ICON.background,
    }),
    'values-night/colors.xml': createColorResources(toBrandColors(darkTheme)),
    'drawable/launcher_foreground.xml': createVectorDrawable(ICON.color),
    'drawable/splash_mark.xml': createVectorDrawable('@color/brand_action'),
  };
  for (const [fileName, xml] of Object.entries(xmlFiles)) {
    writeFile(`${ANDROID_RESOURCES}/${fileName}`, xml);
  }
  for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
    const filePath = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`;
    await writePng(page, filePath, size, { ...ICON, cornerRadius: 14 });
  }
};

const writeIosIcon = async (page) => {
  await writePng(page, `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024, ICON);
  writeAssetContents('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
};

const toAssetColor = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => `0x${digits}`);
  return { 'color-space': 'srgb', components: { alpha: '1.000', red, green, blue } };
};

const writeIosSplash = async (page) => {
  const images = [];
  for (const { name, colors, appearances } of IOS_APPEARANCES) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      const filePath = `${IOS_ASSETS}/SplashMark.imageset/${filename}`;
      await writePng(page, filePath, SPLASH_MARK_POINTS * scale, { color: colors.action });
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  writeAssetContents('SplashMark.imageset', { images });
  writeAssetContents('SplashBackground.colorset', {
    colors: IOS_APPEARANCES.map(({ colors, appearances }) => ({
      appearances,
      color: toAssetColor(colors.header),
      idiom: 'universal',
    })),
  });
};

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  await writeAndroidResources(page);
  await writeIosIcon(page);
  await writeIosSplash(page);
} finally {
  await browser.close();
}
