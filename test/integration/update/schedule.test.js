import { getBundledRelease, sendRelease } from '../../support/catalogApi.js';
import { launchApp, serveCatalogApi } from '../../support/updateFixture.js';

const FIRST_LAUNCH_TIME = '2027-03-01T12:00:00.000Z';

const serveBundledVersion = () =>
  serveCatalogApi((_request, response) => sendRelease(response, getBundledRelease()));

const launchAt = ({ baseUrl }, time, options) =>
  launchApp(baseUrl, { clock: { now: () => new Date(time) }, ...options });

/** Runs the check of a first launch, exits, and launches again at `time`. */
const relaunchAt = async (server, time, firstLaunchOptions) => {
  const { updater, directory, close } = await launchAt(
    server,
    FIRST_LAUNCH_TIME,
    firstLaunchOptions,
  );
  await updater.checkIfDue();
  await close();
  return launchAt(server, time, { directory });
};

test.each([
  ['just under 6 hours later', 'notDue', '2027-03-01T17:59:59Z'],
  ['6 hours later', 'upToDate', '2027-03-01T18:00:00Z'],
  ['with the clock set back', 'upToDate', '2026-03-01T12:00:00Z'],
])('the automatic check of a launch %s is %s', async (_description, outcome, time) => {
  const { updater } = await relaunchAt(await serveBundledVersion(), time);
  expect(await updater.checkIfDue()).toBe(outcome);
});

test('"check now" ignores the 6 hour limit', async () => {
  const server = await serveBundledVersion();
  const { updater } = await relaunchAt(server, FIRST_LAUNCH_TIME);
  await updater.checkNow();
  expect(server.requestUrls).toHaveLength(2);
});

test('an offline launch sends nothing and does not count as a check', async () => {
  const server = await serveBundledVersion();
  const { updater } = await relaunchAt(server, FIRST_LAUNCH_TIME, {
    network: { isOffline: async () => true },
  });
  expect(server.requestUrls).toEqual([]);
  expect(updater.getState()).toMatchObject({ status: 'idle', lastCheckAt: null });
});

test('a failure is still shown after a relaunch', async () => {
  const server = await serveCatalogApi((_request, response) => response.writeHead(500).end());
  const { updater } = await relaunchAt(server, FIRST_LAUNCH_TIME);
  expect(updater.getState()).toMatchObject({
    status: 'failed',
    error: 'server',
    lastCheckAt: FIRST_LAUNCH_TIME,
  });
});

test('a version in an unknown schema is not downloaded', async () => {
  const server = await serveCatalogApi((_request, response) =>
    sendRelease(response, { schemaVersion: 99 }),
  );
  const { updater } = await launchAt(server, FIRST_LAUNCH_TIME);
  await updater.checkNow();
  expect(server.requestUrls).toHaveLength(1);
});

test('an app upgrade lifts the 6 hour limit', async () => {
  const appInfo = { version: '0.9.0', bundledCatalogVersion: getBundledRelease().version };
  const { updater } = await relaunchAt(await serveBundledVersion(), FIRST_LAUNCH_TIME, { appInfo });
  expect(await updater.checkIfDue()).toBe('upToDate');
});
