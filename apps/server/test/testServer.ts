import { dropDatabase } from '../dev/databaseAdministration';
import { createFakeStoreGateways } from '../dev/storeGateway.fake';
import { createApp } from '../src/app';
import { openDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { JOBS } from '../src/jobs/jobs';
import { runJobIfDue } from '../src/jobs/scheduler';
import { createLogger } from '../src/logger';
import { freezeClock } from './clock';
import { findViolatedInvariants } from './ledgerInvariants';
import { BOARD } from './recognitionWorker.fake.cjs';
import { createTestClient } from './testClient';
import { createTestDatabase } from './testDatabase';

/** Referencing tables precede the tables that they reference. */
const TABLE_NAMES = [
  'scanCharges',
  'scanRequests',
  'purchaseLinks',
  'purchases',
  'installs',
  'storeEvents',
  'scheduledJobs',
  'rateLimits',
];
/** A shorter value can occur in a log line by chance. */
const MIN_SECRET_LENGTH = 12;

/**
 * Gives each test of the file an app on an empty PostgreSQL database, with a frozen clock, a fake
 * recognizer and fake stores. After each test, asserts the ledger's invariants and that no image,
 * receipt or install id has leaked.
 */
export function setUpTestServer() {
  let logLines = [];
  let requestBodies = [];
  let apps = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  const server = {
    databaseUrl: undefined,
    database: undefined,
    dependencies: undefined,
    app: undefined,

    /** Starts another instance on the same database, and sends later requests to it. */
    async startInstance(options) {
      server.app = await createApp(server.dependencies, {
        rateLimitPerMinute: 100_000,
        ...options,
      });
      apps.push(server.app);
    },

    async post(url, body, options) {
      requestBodies.push(body);
      const response = await server.app.inject({ method: 'POST', url, body, ...options });
      return { status: response.statusCode, headers: response.headers, body: response.json() };
    },

    createClient: (options) => createTestClient((url, body) => server.post(url, body, options)),

    getLogText: () => logLines.join(''),

    /** Runs `operation` between the admission and the settlement of the next scan. */
    runDuringNextRecognition(operation) {
      server.dependencies.recognizer.recognizeBoard.mockImplementationOnce(async () => {
        await operation();
        return { status: 'recognized', board: BOARD };
      });
    },

    async runDueJobs() {
      for (const job of JOBS) {
        await runJobIfDue(server.dependencies, job, new AbortController().signal);
      }
    },
  };

  function findLeakedFields(text, fieldNames) {
    return fieldNames.filter((fieldName) => {
      const values = new Set(requestBodies.map((body) => body[fieldName]));
      return [...values].some(
        (value) => value?.length >= MIN_SECRET_LENGTH && text.includes(value),
      );
    });
  }

  beforeAll(async () => {
    const url = new URL(await createTestDatabase());
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    url.searchParams.set('options', '--synchronous_commit=off');
    server.databaseUrl = url.href;
    server.database = openDatabase(server.databaseUrl, logger);
    await migrateDatabase(server.database);
  });

  beforeEach(async () => {
    freezeClock();
    logLines = [];
    requestBodies = [];
    apps = [];
    const recognizer = {
      assertCapacity() {},
      recognizeBoard: jest.fn(async () => ({ status: 'recognized', board: BOARD })),
    };
    const storeGateways = createFakeStoreGateways();
    server.dependencies = { database: server.database, logger, recognizer, storeGateways };
    await server.startInstance();
  });

  afterEach(async () => {
    await Promise.all(apps.map((app) => app.close()));
    if (server.database) {
      const violatedInvariants = await findViolatedInvariants(server.database);
      const rows = await deleteAllRows(server.database);

      expect(violatedInvariants).toEqual([]);
      expect(findLeakedFields(JSON.stringify(rows), ['installId', 'imageBase64'])).toEqual([]);
      expect(
        findLeakedFields(server.getLogText(), ['installId', 'imageBase64', 'receipt', 'text']),
      ).toEqual([]);
    }
  });

  afterAll(async () => {
    if (server.database) {
      await server.database.destroy();
      await dropDatabase(server.databaseUrl);
    }
  });

  return server;
}

/** Returns the deleted rows. */
async function deleteAllRows(database) {
  const rows = [];
  for (const tableName of TABLE_NAMES) {
    rows.push(...(await database.deleteFrom(tableName).returningAll().execute()));
  }
  return rows;
}
