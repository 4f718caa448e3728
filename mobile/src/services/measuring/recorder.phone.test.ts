// The location task and the recorder, with no screen mounted.
import { watchStatements } from '@test/sqlite';
import { noisyTrack, straight } from '@test/tracks';
import { replay } from '@/domain/recording/fixWindow';

const mockSystem = { task: undefined, running: false, starts: 0, inBackground: false, switchedOn: true };
jest.mock('expo-task-manager', () => ({ defineTask: (_, task) => (mockSystem.task = task) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  PermissionStatus: { GRANTED: 'granted' },
  hasServicesEnabledAsync: async () => mockSystem.switchedOn,
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  async startLocationUpdatesAsync() {
    if (mockSystem.inBackground) throw new Error('Foreground service cannot be started from the background');
    mockSystem.running = true;
    mockSystem.starts++;
  },
  stopLocationUpdatesAsync: async () => void (mockSystem.running = false),
  hasStartedLocationUpdatesAsync: async () => mockSystem.running,
}));

const START_MS = Date.UTC(2027, 0, 6, 10);
const FIXES = noisyTrack(straight(500), { seed: 3, receiver: 'good', startMs: START_MS });
let account;
let app;

/** A new process over the same database, set up as the entry module does it. */
function launch() {
  jest.resetModules();
  app = {
    ...require('./recorder'),
    ...require('./drafts'),
    ...require('./draftStore'),
    ...require('../storage/database'),
  };
  require('../location/fixTask').defineFixTask(app.recordFixes);
}

const setClock = (nowMs) => jest.spyOn(Date, 'now').mockReturnValue(nowMs);

function deliver(fixes) {
  setClock(fixes.at(-1).t);
  const locations = fixes.map(({ t, lat, lon, accuracyM }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM, altitude: 0, altitudeAccuracy: 0 },
  }));
  return mockSystem.task({ data: { locations } });
}

async function begin() {
  account = `${Math.random()}@farm.test`;
  setClock(START_MS);
  launch();
  await start();
}

const draft = () => app.draftState().draft;

const failAt = (statement) =>
  watchStatements((sql) => {
    if (sql.startsWith(statement)) throw new Error('disk failed');
  });

async function start() {
  await app.loadDraft(account);
  await app.openTool('gps');
  await app.chooseKind('distance');
  await app.startRecording();
}

async function finish() {
  const { parts, figures } = await app.finishDraft();
  return { points: parts[0].outline, figures };
}

async function undisturbed() {
  await deliver(FIXES);
  const { points } = await finish();
  await begin();
  return points;
}

beforeEach(begin);
afterEach(async () => {
  watchStatements(undefined);
  Object.assign(mockSystem, { inBackground: false, switchedOn: true });
  await app.pauseRecording();
});

test('batch size, repeats and a restart of the process change nothing', async () => {
  const expected = await undisturbed();
  for (let at = 0; at < FIXES.length; at += 7) {
    if (at === 140) launch();
    await deliver(FIXES.slice(Math.max(0, at - 2), at + 7));
  }
  await app.reopenDraft(account);
  expect(draft().walk.state).toBe('recording');
  const { points, figures } = await finish();
  expect(points).toEqual(expected);
  expect(Math.abs(figures.lengthM - 500)).toBeLessThan(10);
  expect(mockSystem.running).toBe(false);
});

test('fixes that arrive during a write are all in the next one', async () => {
  const expected = await undisturbed();
  let writes = 0;
  let burst;
  watchStatements((sql) => {
    if (!sql.startsWith('INSERT INTO drafts') || writes++ > 0) return;
    burst = FIXES.slice(1).map((fix) => app.recordFixes([{ ...fix, elevM: null }]));
  });
  await deliver(FIXES.slice(0, 1));
  await Promise.all(burst);
  expect(writes).toBe(2);
  expect((await finish()).points).toEqual(expected);
});

test('the screens see a fix only once it is stored', async () => {
  const seenMs = () => app.shownDraftState().draft.walk.window.seenMs;
  await deliver(FIXES.slice(0, 1));
  const seenAtCommit = [];
  let next;
  watchStatements((sql) => {
    if (sql !== 'COMMIT') return;
    seenAtCommit.push(seenMs());
    next ??= app.recordFixes([FIXES[2]]);
  });
  await deliver([FIXES[1]]);
  await next;
  expect([...seenAtCommit, seenMs()]).toEqual(FIXES.slice(0, 3).map(({ t }) => t));
});

test('the points that are kept at Finish are those that were measured, though fixes go on arriving', async () => {
  await deliver(FIXES.slice(0, 100));
  watchStatements((sql) => sql.startsWith('INSERT INTO draft_steps') && app.recordFixes(FIXES.slice(100)));
  const { points } = await finish();
  watchStatements(undefined);
  launch();
  await app.reopenDraft(account);
  expect(draft().sketch.parts[0].outline).toEqual(points);
});

test('a batch that cannot be stored is reported, and stored with the next', async () => {
  const expected = await undisturbed();
  failAt('INSERT INTO drafts');
  await deliver(FIXES.slice(0, 100));
  expect(app.draftState().unstored).toBe(true);
  watchStatements(undefined);
  await deliver(FIXES.slice(100));
  expect(app.draftState().unstored).toBe(false);
  launch();
  await app.reopenDraft(account);
  expect((await finish()).points).toEqual(expected);
});

test.each(['SELECT account', 'SELECT step'])('fixes wait while a new process fails at %s', async (statement) => {
  const expected = await undisturbed();
  launch();
  failAt(statement);
  await deliver(FIXES.slice(0, 100));
  watchStatements(undefined);
  await deliver(FIXES.slice(100, 110));
  await deliver(FIXES.slice(110));
  expect((await finish()).points).toEqual(expected);
});

test('drawing and Discard each pause the walk and stop the task, and lose none of its points', async () => {
  const expected = await undisturbed();
  await deliver(FIXES);
  await app.openTool('manual');
  expect([draft().tool, draft().walk.state, mockSystem.running]).toEqual(['manual', 'paused', false]);
  await app.startRecording();
  await app.discardDraft();
  expect(mockSystem.running).toBe(false);
  await app.undoDiscard((await app.read((sql) => sql.first('SELECT max(id) AS id FROM operations'))).id);
  expect((await finish()).points).toEqual(expected);
});

test('a task that the system refuses to start leaves the walk interrupted', async () => {
  await app.pauseRecording();
  mockSystem.inBackground = true;
  await expect(app.startRecording()).rejects.toThrow('Foreground service');
  expect(draft().walk.state).toBe('interrupted');
});

test('fixes that come hours after a dead battery are not added, and the walk waits', async () => {
  await deliver(FIXES.slice(0, 100));
  launch();
  await deliver(FIXES.slice(100).map((fix) => ({ ...fix, t: fix.t + 3 * 3_600_000 })));
  expect(mockSystem.running).toBe(false);
  await app.reopenDraft(account);
  expect(draft().walk.state).toBe('interrupted');
  expect(draft().sketch.parts[0].outline).toEqual(replay(FIXES.slice(0, 100).map((fix) => ({ ...fix, elevM: null }))));
});

test('a phone clock five minutes ahead of the receiver loses none of the walk', async () => {
  const expected = await undisturbed();
  await app.discardDraft();
  for (const t of [START_MS - 1000, START_MS]) {
    setClock(t + 300_000);
    require('../location/receiverClock').noteFixTime(t);
  }
  await start();
  await deliver(FIXES);
  expect((await finish()).points).toEqual(expected);
});

test('an app that reopens under a locked screen goes on recording', async () => {
  const expected = await undisturbed();
  await deliver(FIXES.slice(0, 100));
  launch();
  mockSystem.inBackground = true;
  await app.reopenDraft(account);
  await deliver(FIXES.slice(100));
  expect((await finish()).points).toEqual(expected);
});

test('an app that reopens with location switched off pauses, since that task would never deliver', async () => {
  await deliver(FIXES.slice(0, 100));
  launch();
  mockSystem.switchedOn = false;
  await app.reopenDraft(account);
  expect([draft().walk.state, mockSystem.running]).toEqual(['interrupted', false]);
});

test('Android 13 is asked to show the notification once the walk is under way, and then shows it', async () => {
  await app.discardDraft();
  const { PermissionsAndroid, Platform } = require('react-native');
  const android = Platform.OS === 'android';
  let answer;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const ask = jest.spyOn(PermissionsAndroid, 'request').mockReturnValue(new Promise((resolve) => (answer = resolve)));
  mockSystem.starts = 0;

  await start();
  await deliver(FIXES.slice(0, 50));
  expect(draft().walk.window.seenMs).toBe(FIXES[49].t);
  expect(ask.mock.calls).toEqual(android ? [['android.permission.POST_NOTIFICATIONS']] : []);
  answer('granted');
  await deliver(FIXES.slice(50, 100));
  expect(mockSystem.starts).toBe(android ? 2 : 1);
});
