import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { openAccount } from '@/services/account';
import { createApiClient } from '@/services/apiClient';
import { openSyncClock } from '@/services/sync/clock';

import { materials } from '../support/catalog';
import { buildUser, FakeServer } from '../support/fakeServer';

// Android's limits for one AsyncStorage value and for its whole database.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

const createIds = (count) => Array.from({ length: count }, () => randomUUID());
const createHindiText = (length) => 'क'.repeat(length);
const updatedAt = '2027-01-01T00:00:00.000Z';

const LONGEST_LINE = {
  surface: 'ceiling',
  materialId: randomUUID(),
  materialName: 'm'.repeat(80),
  category: 'furniture_board',
  unit: 'litre',
  priceMinInr: 100_000,
  priceMaxInr: 100_000,
  coveragePerUnitSqft: 123.45,
  installedMinInrPerSqft: 100_000,
  installedMaxInrPerSqft: 100_000,
  carbonKgPerUnit: 123.456,
  areaSqft: 1000 / 3,
  unitsNeeded: 1000 / 7,
  lowInr: 100_000_000,
  highInr: 100_000_000,
};

const RECORDS_AT_LIMITS = {
  estimates: createIds(200).map((id) => ({
    id,
    name: createHindiText(60),
    roomType: 'bathroom',
    lengthM: 10 / 3,
    widthM: 10 / 3,
    heightM: 10 / 3,
    lines: Array(10).fill(LONGEST_LINE),
    totalLowInr: 1_000_000_000,
    totalHighInr: 1_000_000_000,
    updatedAt,
  })),
  moodboards: createIds(200).map((id) => ({
    id,
    name: createHindiText(60),
    roomType: 'bathroom',
    styleId: id,
    palette: Array(5).fill('#FFFFFF'),
    materialIds: createIds(4),
    plantIds: createIds(3),
    notes: Array(120).fill(createHindiText(5)).join(' '),
    variantIndex: 100,
    createdAt: updatedAt,
    updatedAt,
  })),
  airkits: createIds(100).map((id) => ({
    id,
    name: createHindiText(40),
    room: 'bathroom',
    items: createIds(24).map((plantId) => ({ plantId, quantity: 20 })),
    updatedAt,
  })),
};

/** The size of each stored value, with ten times the starter materials and every record both cached and queued. */
async function measureStorageAtLimits() {
  const server = new FakeServer();
  const session = server.createSession(buildUser());
  server.on('GET /materials', () => ({ items: Array(10).fill(materials).flat() }));
  for (const [resource, items] of Object.entries(RECORDS_AT_LIMITS))
    server.on(`GET /${resource}`, () => ({ items }));
  const account = await openAccount({
    session,
    api: createApiClient({ baseUrl: '', token: session.token }),
    deviceStorage: AsyncStorage,
    clock: await openSyncClock(AsyncStorage),
  });
  await account.refresh();

  server.isReachable = false;
  for (const [resource, records] of Object.entries(RECORDS_AT_LIMITS)) {
    for (const record of records) await account.syncQueue.saveRecord(resource, record);
  }
  account.close();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, value]) => Buffer.byteLength(key + value));
}

describe('device storage at the per-user limits', () => {
  let valueSizes;

  beforeAll(async () => {
    valueSizes = await measureStorageAtLimits();
  });

  it('holds no value that Android cannot read', () => {
    expect(valueSizes.length).toBeGreaterThan(500);
    expect(Math.max(...valueSizes)).toBeLessThan(MAX_VALUE_BYTES);
  });

  it('fits the cache and the queue into the Android database', () => {
    expect(valueSizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_TOTAL_BYTES);
  });
});
