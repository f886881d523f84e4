import { EMAIL, SIGN_IN_CODE } from '../../../tests/support/fakeAccountServer';
import { createFakeScanServer } from '../../../tests/support/fakeScanServer';
import { createMemoryPlatform } from '../../../tests/support/memoryPlatform';
import { createEntry } from '../../../tests/support/scanFixtures';
import {
  launchStores,
  stopDevices,
} from '../../../tests/support/signedInDevice';
import { CARD } from '../../../tests/support/vaultFixtures';
import { createAddition } from '../../services/sync/changes';
import type { Stores } from '../createStores';
import { getPhotoFileName, getScanStage } from '../scans/scanEntry';
import { QueueFullError, type NewScanOptions } from '../scans/scanQueueStore';
import { createScanStorage } from '../scans/scanStorage';

const PHOTO = { uri: 'memory://camera/card' };
const SERVER_ERROR = { status: 500, code: 'internal_error' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

const listStages = ({ scanQueue }: Stores) =>
  scanQueue.getState().entries.map(getScanStage);

const createDevice = async () => {
  const server = createFakeScanServer();
  const { platform, controls } = createMemoryPlatform({
    network: server.network,
  });
  const stores = await launchStores(platform);
  const addScans = async (count: number, options?: NewScanOptions) => {
    const scanIds = [];
    for (let index = 0; index < count; index++) {
      scanIds.push(await stores.scanQueue.getState().addScan(PHOTO, options));
    }
    await advanceSeconds(0);
    return scanIds;
  };
  const restart = async () => {
    stopDevices();
    const restarted = await launchStores(platform);
    await advanceSeconds(0);
    return restarted;
  };
  return { server, platform, controls, stores, addScans, restart };
};

describe('offline', () => {
  test('scans survive a restart and are uploaded in capture order on reconnect', async () => {
    const { server, controls, addScans, restart } = await createDevice();
    controls.setOnline(false);
    const scanIds = await addScans(3);
    const stores = await restart();
    expect(listStages(stores)).toEqual(['waiting', 'waiting', 'waiting']);

    controls.setOnline(true);
    await advanceSeconds(0);
    expect(server.uploads.map(({ fields }) => fields.id)).toEqual(scanIds);
  });

  test('the 21st scan is refused and stores no photo', async () => {
    const { platform, controls, addScans } = await createDevice();
    controls.setOnline(false);
    await addScans(20);
    await expect(addScans(1)).rejects.toThrow(QueueFullError);
    expect(await platform.photoFiles.listFileNames()).toHaveLength(20);
  });

  test('a timeout leaves the scan queued until the server answers again', async () => {
    const { server, stores, addScans } = await createDevice();
    server.faults.push('timeout');
    await addScans(1);
    expect(listStages(stores)).toEqual(['waiting']);
    await advanceSeconds(10);
    expect(listStages(stores)).toEqual(['identified']);
  });
});

describe('server faults', () => {
  test('a failed upload is retried with the same id', async () => {
    const { server, stores, addScans } = await createDevice();
    server.faults.push(SERVER_ERROR);
    const [scanId] = await addScans(1);
    expect(server.uploads.map(({ fields }) => fields.id)).toEqual([
      scanId,
      scanId,
    ]);
    expect(listStages(stores)).toEqual(['identified']);
  });

  test('a scan that fails twice does not block the next one', async () => {
    const { server, stores, addScans } = await createDevice();
    server.faults.push(SERVER_ERROR, SERVER_ERROR);
    await addScans(2);
    expect(listStages(stores)).toEqual(['failed', 'identified']);
  });

  test('an unreadable image is not retried', async () => {
    const { server, addScans } = await createDevice();
    server.faults.push({ status: 422, code: 'image_unreadable' });
    await addScans(1);
    expect(server.uploads).toHaveLength(1);
  });

  test('a 503 pauses the queue for Retry-After', async () => {
    const { server, stores, addScans } = await createDevice();
    server.faults.push({
      status: 503,
      code: 'server_busy',
      retryAfterSeconds: 8,
    });
    await addScans(2);
    await advanceSeconds(7);
    expect(server.uploads).toHaveLength(1);
    await advanceSeconds(1);
    expect(listStages(stores)).toEqual(['identified', 'identified']);
  });
});

describe('quota', () => {
  test('scans past the limit stay queued after one refused upload', async () => {
    const { server, stores, addScans } = await createDevice();
    server.limit = 1;
    await addScans(3);
    expect(listStages(stores)).toEqual(['identified', 'waiting', 'waiting']);
    expect(server.uploads).toHaveLength(2);
  });

  test('the queue resumes when the limit rises', async () => {
    const { server, stores, addScans } = await createDevice();
    server.limit = 1;
    await addScans(2);
    server.limit = 200;
    await stores.quota.getState().refreshQuota();
    await advanceSeconds(0);
    expect(listStages(stores)).toEqual(['identified', 'identified']);
  });

  test('the queue resumes at midnight', async () => {
    jest.setSystemTime(new Date(2026, 5, 1, 23, 59));
    const { server, stores, addScans } = await createDevice();
    server.limit = 1;
    await addScans(2);
    // The fake server does not reset its count at midnight.
    server.limit = 2;
    await advanceSeconds(60);
    expect(listStages(stores)).toEqual(['identified', 'identified']);
  });

  test('the back of a counted scan is uploaded while the quota is spent', async () => {
    const { server, stores, addScans } = await createDevice();
    server.limit = 1;
    const [scanId] = await addScans(2);
    await stores.scanQueue.getState().addBack(scanId, PHOTO);
    await advanceSeconds(0);
    expect(server.uploads.at(-1)?.path).toBe(`/scans/${scanId}/back`);
  });
});

test('a held front and its back are uploaded as one scan with the release', async () => {
  const { server, stores, addScans } = await createDevice();
  const [scanId] = await addScans(1, {
    expectsBack: true,
    releaseId: 'release',
  });
  await stores.scanQueue.getState().addBack(scanId, PHOTO);
  await advanceSeconds(0);
  expect(server.uploads.map(({ fields }) => Object.keys(fields))).toEqual([
    ['id', 'releaseId', 'front', 'back'],
  ]);
});

test('signing in waits for the upload in progress, so that the account gets its scan', async () => {
  const { server, stores, addScans } = await createDevice();
  server.uploadDurationMs = 3000;
  await addScans(1);
  const scanCountAtSignIn = stores.accountService
    .signIn(EMAIL, SIGN_IN_CODE)
    .then(() => server.uploads.length);
  await advanceSeconds(3);
  expect(await scanCountAtSignIn).toBe(1);
});

describe('a back that meets an expired token', () => {
  const addBackWhileExpired = async () => {
    const device = await createDevice();
    const { server, stores, addScans } = device;
    await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    const [scanId] = await addScans(1);
    server.usersByToken.clear();
    server.faults.push({ status: 401, code: 'unauthorized' });
    await stores.scanQueue.getState().addBack(scanId, PHOTO);
    await advanceSeconds(0);
    return device;
  };

  test('does not block new scans', async () => {
    const { stores, addScans } = await addBackWhileExpired();
    await addScans(1);
    expect(listStages(stores)).toEqual(['identified', 'identified']);
  });

  test('survives a restart and is uploaded after sign-in', async () => {
    const { restart } = await addBackWhileExpired();
    const { accountService, scanQueue } = await restart();
    await accountService.signIn(EMAIL, SIGN_IN_CODE);
    await advanceSeconds(0);
    expect(scanQueue.getState().entries).toMatchObject([
      { errorCode: null, scan: { backImageUrl: '/media/back' } },
    ]);
  });
});

test('a scan that the account stored before its token expired resumes after sign-in', async () => {
  const { server, stores, addScans } = await createDevice();
  await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
  server.usersByToken.clear();

  server.faults.push(
    { status: 401, code: 'unauthorized' },
    { status: 409, code: 'conflict' },
  );
  await addScans(1);
  await advanceSeconds(10);
  expect(listStages(stores)).toEqual(['failed']);

  await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
  await advanceSeconds(0);
  expect(listStages(stores)).toEqual(['identified']);
});

describe('storage', () => {
  test('a failed write rejects and adds no scan', async () => {
    const { platform, stores, addScans } = await createDevice();
    platform.photoFiles.save = () => Promise.reject(new Error('Disk full'));
    await expect(addScans(1)).rejects.toThrow('Disk full');
    expect(listStages(stores)).toEqual([]);
  });

  test('a full disk does not stop the queue', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const { server, platform, controls, stores, addScans } =
      await createDevice();
    server.limit = 0;
    controls.setOnline(false);
    await addScans(1);
    platform.storage.setItem = () => Promise.reject(new Error('Disk full'));
    controls.setOnline(true);
    await advanceSeconds(0);
    server.limit = 1;
    await stores.quota.getState().refreshQuota();
    await advanceSeconds(0);
    expect(listStages(stores)).toEqual(['identified']);
    consoleWarn.mockRestore();
  });

  test('a batch of 1,000 scans survives a restart', async () => {
    const { platform, restart } = await createDevice();
    const { writeEntry } = createScanStorage(platform);
    await Promise.all(
      Array.from({ length: 1000 }, () => writeEntry(createEntry())),
    );
    expect(listStages(await restart())).toHaveLength(1000);
  });

  test('a photo without an entry is deleted at the next start', async () => {
    const { platform, restart } = await createDevice();
    await platform.photoFiles.save(
      getPhotoFileName('orphan', 'front'),
      PHOTO.uri,
    );
    await restart();
    expect(await platform.photoFiles.listFileNames()).toEqual([]);
  });

  test('only results that the user has seen expire', async () => {
    const { stores, addScans } = await createDevice();
    const [unseenId, ...seenIds] = await addScans(1);
    for (let index = 0; index < 31; index++) {
      seenIds.push(...(await addScans(1)));
      await stores.scanQueue
        .getState()
        .updateEntry(seenIds[index], { isSeen: true });
    }
    const [newId] = await addScans(1);
    expect(stores.scanQueue.getState().entries.map(entry => entry.id)).toEqual([
      unseenId,
      ...seenIds.slice(1),
      newId,
    ]);
  });

  test('a batch whose save was interrupted is not offered again', async () => {
    const { controls, stores, addScans, restart } = await createDevice();
    await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    const [scanId] = await addScans(2, { isInBatch: true });
    controls.setOnline(false);
    await stores.vault
      .getState()
      .commitChanges([createAddition({ card: CARD, scanId, quantity: 2 })]);
    expect(listStages(await restart())).toEqual([]);
  });

  test('signing out deletes the photos', async () => {
    const { platform, stores, addScans } = await createDevice();
    await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    await addScans(1);
    await stores.accountService.signOut();
    await advanceSeconds(0);
    expect(await platform.photoFiles.listFileNames()).toEqual([]);
  });
});
