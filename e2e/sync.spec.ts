import { expect, test as base } from '@playwright/test';

import { createHomeowner } from './support/api';
import { buildAirKit, Device } from './support/device';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIVE_MINUTES_MS = 5 * 60 * 1000;

const test = base.extend({
  homeowner: async ({}, provide) => provide(await createHomeowner()),
  openDevice: async ({ homeowner }, provide) => {
    const devices = [];
    await provide(async (getDeviceTimeMs) => {
      devices.push(await Device.open(homeowner, getDeviceTimeMs));
      return devices.at(-1);
    });
    for (const device of devices) device.account.close();
  },
});

const getKitNames = (device) => device.queue.getRecords('airkits').map((kit) => kit.name);
const fetchKitNames = async (session) => (await session.call('GET', '/airkits')).items.map((kit) => kit.name);

test('three offline favorites sync after a failed reconnection', async ({ homeowner, openDevice }) => {
  const device = await openDevice();
  const materials = (await homeowner.call('GET', '/materials')).items.slice(0, 3);
  device.setNetwork('offline');
  for (const { id } of materials)
    await device.queue.saveRecord('favorites', { itemType: 'material', itemId: id });
  await device.queue.flush();
  device.setNetwork('loses_responses');
  await device.queue.flush();
  device.setNetwork('offline');
  await device.queue.flush();

  await device.synchronize();

  const { items: favorites } = await homeowner.call('GET', '/favorites');
  expect(favorites.map(({ itemId }) => itemId).sort()).toEqual(materials.map(({ id }) => id).sort());
});

test('a later rename on another device wins over an earlier offline rename', async ({ openDevice }) => {
  let elapsedMs = 0;
  const offlineDevice = await openDevice();
  const onlineDevice = await openDevice(() => Date.now() + elapsedMs);
  const kit = buildAirKit();
  offlineDevice.setNetwork('offline');
  await offlineDevice.queue.saveRecord('airkits', { ...kit, name: 'Old' });
  elapsedMs = FIVE_MINUTES_MS;
  await onlineDevice.queue.saveRecord('airkits', { ...kit, name: 'New' });
  await onlineDevice.synchronize();

  await offlineDevice.synchronize();

  expect([getKitNames(offlineDevice), getKitNames(onlineDevice)]).toEqual([['New'], ['New']]);
  expect(offlineDevice.refusals).toEqual(['stale_write']);
});

test('an edit made while the previous one is in flight reaches the server', async ({
  homeowner,
  openDevice,
}) => {
  const device = await openDevice();
  const kit = buildAirKit({ name: 'First' });
  device.setNetwork('holds_responses');
  await device.queue.saveRecord('airkits', kit);
  await device.waitForHeldResponse();
  await device.queue.saveRecord('airkits', { ...kit, name: 'Second' });

  device.setNetwork('online');
  await device.queue.flush();

  expect(await fetchKitNames(homeowner)).toEqual(['Second']);
});

test('a list response older than a confirmed edit does not undo it', async ({ homeowner, openDevice }) => {
  const device = await openDevice();
  await homeowner.call('PUT', `/airkits/${buildAirKit().id}`, {
    name: 'Other',
    room: 'study',
    items: [],
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
  device.setNetwork('holds_responses');
  const refetch = device.account.queryClient.refetchQueries({ queryKey: ['/airkits'] });
  await device.waitForHeldResponse();
  device.network = 'online';
  await device.queue.saveRecord('airkits', buildAirKit({ name: 'Confirmed' }));
  await device.queue.flush();

  device.setNetwork('online');
  await refetch;

  await expect.poll(() => getKitNames(device)).toEqual(['Confirmed', 'Other']);
});

for (const [description, skewMs] of [
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
]) {
  test(`a device whose clock is a day ${description} stamps its edits with the server's time`, async ({
    homeowner,
    openDevice,
  }) => {
    const device = await openDevice(() => Date.now() + skewMs);
    await device.queue.saveRecord('airkits', buildAirKit());
    await device.queue.flush();

    const [kit] = (await homeowner.call('GET', '/airkits')).items;
    expect(Math.abs(Date.parse(kit.updatedAt) - Date.now())).toBeLessThan(FIVE_MINUTES_MS);
  });

  test(`a later edit wins over one from a device whose clock is a day ${description}`, async ({
    homeowner,
    openDevice,
  }) => {
    let elapsedMs = 0;
    const skewedDevice = await openDevice(() => Date.now() + skewMs);
    const accurateDevice = await openDevice(() => Date.now() + elapsedMs);
    const kit = buildAirKit();
    await skewedDevice.queue.saveRecord('airkits', { ...kit, name: 'Skewed' });
    await skewedDevice.queue.flush();
    elapsedMs = FIVE_MINUTES_MS;

    await accurateDevice.queue.saveRecord('airkits', { ...kit, name: 'Later' });
    await accurateDevice.queue.flush();

    expect(await fetchKitNames(homeowner)).toEqual(['Later']);
  });
}

test('an edit made after the clock was set forward offline is sent with the server time', async ({
  homeowner,
  openDevice,
}) => {
  let skewMs = 0;
  const device = await openDevice(() => Date.now() + skewMs);
  device.setNetwork('offline');
  skewMs = DAY_MS;
  await device.queue.saveRecord('airkits', buildAirKit());

  await device.synchronize();

  const [kit] = (await homeowner.call('GET', '/airkits')).items;
  expect(Math.abs(Date.parse(kit.updatedAt) - Date.now())).toBeLessThan(FIVE_MINUTES_MS);
});

test('an old offline edit keeps its timestamp after a restart', async ({ homeowner, openDevice }) => {
  const device = await openDevice();
  device.setNetwork('offline');
  await device.queue.saveRecord('airkits', buildAirKit());
  const [{ record }] = device.getUnsentMutations();
  await device.restart();

  await device.synchronize();

  expect((await homeowner.call('GET', '/airkits')).items).toEqual([record]);
});

test('a refused edit stays on the device and blocks no other edit', async ({ homeowner, openDevice }) => {
  const device = await openDevice();
  const overlongName = 'x'.repeat(41);
  await device.queue.saveRecord('airkits', buildAirKit({ name: overlongName }));
  await device.queue.saveRecord('airkits', buildAirKit({ name: 'Valid' }));
  await device.queue.flush();

  await device.restart();

  expect(await fetchKitNames(homeowner)).toEqual(['Valid']);
  expect(getKitNames(device)).toEqual(['Valid', overlongName]);
  expect(device.getUnsentMutations()).toMatchObject([{ refusal: { code: 'validation_failed' } }]);
});
