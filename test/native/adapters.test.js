import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking, NativeModules } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { config } from '../../src/platform/config.js';
import { getDeviceInfo } from '../../src/platform/device.js';
import { files } from '../../src/platform/files.js';
import { haptics } from '../../src/platform/haptics.js';
import { links } from '../../src/platform/links.js';
import { network } from '../../src/platform/network.js';
import { pdf } from '../../src/platform/pdf.js';
import { share } from '../../src/platform/share.js';
import { directories, sandboxRoot } from './doubles/device.js';
import { toPickedUri } from './doubles/fileSystemModule.js';

const { HtmlToPdf, ReactNativeFs, RNCNetInfo, RNHapticFeedback, RNShare } = NativeModules;

describe('files', () => {
  const pickFileWithText = (text) => {
    const sourcePath = path.join(sandboxRoot, 'outside.json');
    fs.writeFileSync(sourcePath, text);
    ReactNativeFs.pickFile.mockResolvedValueOnce([toPickedUri(sourcePath)]);
    return files.pickFile();
  };

  test('writes and appends UTF-8, including a byte order mark', async () => {
    const filePath = files.getCachePath('report.csv');
    await files.writeText(filePath, '\uFEFFPeña,');
    await files.appendText(filePath, '🌽');
    expect(fs.readFileSync(filePath, 'utf8')).toBe('\uFEFFPeña,🌽');
  });

  test('a picked file has its size in bytes', async () => {
    expect((await pickFileWithText('ñ')).size).toBe(2);
  });

  test('the latest picked file is the one that is read', async () => {
    await pickFileWithText('first');
    const pickedFile = await pickFileWithText('segundo ñ');
    expect(await files.readText(pickedFile.path)).toBe('segundo ñ');
  });

  test('a cancelled picker gives null', async () => {
    expect(await files.pickFile()).toBeNull();
  });
});

describe('share', () => {
  const file = { path: '/cache/Peña #1 100%.csv', mimeType: 'text/csv', title: 'Bitácora' };

  test('passes a file URL that decodes to the path', async () => {
    await share.shareFile(file);
    const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
    expect(fileURLToPath(urls[0])).toBe(file.path);
  });

  test.each([true, false])('resolves to the outcome %s', async (success) => {
    RNShare.open.mockResolvedValueOnce({ success });
    expect(await share.shareFile(file)).toBe(success);
  });
});

describe('pdf', () => {
  test('replaces an earlier report of that name in the cache directory', async () => {
    await pdf.createPdf({ html: 'first', fileName: 'report.pdf' });
    const filePath = await pdf.createPdf({ html: 'second', fileName: 'report.pdf' });
    expect(filePath).toBe(path.join(directories.cache, 'report.pdf'));
    expect(fs.readFileSync(filePath, 'utf8')).toBe('second');
  });

  test('requests white US Letter landscape pages', async () => {
    await pdf.createPdf({ html: 'text', fileName: 'report.pdf' });
    expect(HtmlToPdf.convert).toHaveBeenCalledWith(
      expect.objectContaining({ width: 11 * 72, height: 8.5 * 72, bgColor: '#FFFFFF' }),
    );
  });

  test('passes the path to the native view', () => {
    render(<pdf.PdfView path='/cache/Rancho Peña.pdf' onError={jest.fn()} />);
    expect(screen.UNSAFE_getByType('RNPDFPdfView').props.path).toBe('/cache/Rancho Peña.pdf');
  });
});

describe('network', () => {
  beforeAll(() => {
    jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  });

  test.each([
    [false, true],
    [true, false],
    [null, false],
  ])('isConnected %s gives isOffline %s', async (isConnected, expected) => {
    RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'unknown', isConnected });
    expect(await network.isOffline()).toBe(expected);
  });

  test('sends no reachability probe', async () => {
    RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    await network.isOffline();
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('links', () => {
  test('resolves to true when an app opens the URL', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    expect(await links.openUrl('mailto:contacto@fitoteca.example')).toBe(true);
  });

  test('resolves to false when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    expect(await links.openUrl('mailto:contacto@fitoteca.example')).toBe(false);
  });
});

test('haptics triggers a light impact', () => {
  haptics.triggerImpact();
  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith('impactLight', expect.any(Object));
});

test('config holds the values of the environment file', () => {
  expect(config).toEqual({
    apiUrl: 'https://catalog.invalid',
    contactEmail: 'contacto@fitoteca.example',
  });
});

test('the app version comes from the native project', () => {
  expect(getDeviceInfo().version).toBe('9.8.7');
});
