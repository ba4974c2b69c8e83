import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createTestDatabase, startLoopbackServer } from '../../support/testServer.js';

const describeOnPostgres = process.env.DATABASE_URL ? describe : describe.skip;

const runServer = (env) =>
  spawnSync(process.execPath, ['server/main.js'], { env, encoding: 'utf8' });

test.each([
  [{}, 'DATABASE_URL must be set'],
  [{ DATABASE_URL: 'releases.db' }, 'DATABASE_URL must be set to a PostgreSQL URL'],
  [{ PORT: 'http' }, 'PORT must be an integer'],
])('the server refuses the environment %j', (env, expectedMessage) => {
  expect(runServer(env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('closing the HTTP server lets a response in progress finish', async () => {
  let finishResponse;
  const server = await startLoopbackServer((_request, response) => {
    response.setHeader('Connection', 'close').write('first ');
    finishResponse = () => response.end('second');
  });
  const response = await fetch(server.baseUrl);

  const closed = server.close(60_000);
  finishResponse();

  expect(await response.text()).toBe('first second');
  await closed;
});

describeOnPostgres('the server process on an empty PostgreSQL schema', () => {
  let database;
  let serverProcess;
  let port;

  beforeEach(async () => {
    database = await createTestDatabase();
    serverProcess = spawn(process.execPath, ['server/main.js'], {
      env: { ...process.env, DATABASE_URL: database.databaseUrl, PORT: '0' },
    });
    const [firstOutput] = await once(serverProcess.stdout, 'data');
    [port] = String(firstOutput).match(/\d+/);
  });

  afterEach(async () => {
    serverProcess.kill('SIGKILL');
    await database.close();
  });

  test('migrates the database and passes the health check', async () => {
    expect((await fetch(`http://127.0.0.1:${port}/health`)).status).toBe(200);
  });

  test.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
    serverProcess.kill(signal);

    const [exitCode] = await once(serverProcess, 'exit');

    expect(exitCode).toBe(0);
  });
});
