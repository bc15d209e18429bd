import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { createHomeowner } from './support/api';
import { buildAirKit, Device } from './support/device';

const RECORD_COUNT = 4;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  recordIndex: fc.nat(RECORD_COUNT - 1),
  action: fc.constantFrom('save', 'save', 'save', 'delete', 'setNetwork', 'setNetwork', 'restart', 'refresh'),
  network: fc.constantFrom('online', 'online', 'offline', 'loses_responses', 'holds_responses'),
  delayMs: fc.constantFrom(0, 0, 5, 25),
});

/** Two air kits and two favorites: the latter have a key that both devices can create independently. */
async function createTargets(session) {
  const plants = (await session.call('GET', '/plants')).items.slice(0, RECORD_COUNT / 2);
  return plants.flatMap((plant) => {
    const kitId = randomUUID();
    return [
      { resource: 'airkits', key: kitId, buildRecord: (name) => buildAirKit({ id: kitId, name }) },
      { resource: 'favorites', key: plant.id, buildRecord: () => ({ itemType: 'plant', itemId: plant.id }) },
    ];
  });
}

/** Runs the steps, and returns the mutation with the latest timestamp of each record. */
async function runSteps(steps, devices, targets) {
  const latestMutations = new Map();
  for (const [stepIndex, { deviceIndex, recordIndex, action, network, delayMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    const { resource, key, buildRecord } = targets[recordIndex];
    if (action === 'save' || action === 'delete') {
      const edit = device.queue[`${action}Record`](resource, buildRecord(`Step ${stepIndex}`));
      const mutation = device.account.mutations.state.getState()[`${resource}/${key}`];
      const latestUpdatedAt = latestMutations.get(key)?.record.updatedAt ?? '';
      if (mutation.record.updatedAt > latestUpdatedAt) latestMutations.set(key, mutation);
      await edit;
    }
    if (action === 'setNetwork') device.setNetwork(network);
    if (action === 'restart') await device.restart();
    if (action === 'refresh') void device.account.refresh();
    await delay(delayMs);
  }
  return [...latestMutations.values()];
}

/** A clock that never repeats a value, so that no two edits share a timestamp. */
function createSharedClock() {
  let timeMs = 0;
  return () => (timeMs = Math.max(Date.now(), timeMs + 2));
}

test('two devices converge on the latest write of each record under random faults', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const session = await createHomeowner();
      const getTimeMs = createSharedClock();
      const devices = [await Device.open(session, getTimeMs), await Device.open(session, getTimeMs)];
      try {
        const latestMutations = await runSteps(steps, devices, await createTargets(session));
        for (const device of [...devices, devices[0]]) await device.synchronize();

        for (const resource of ['airkits', 'favorites']) {
          const expectedRecords = latestMutations
            .filter((mutation) => mutation.resource === resource && mutation.method === 'put')
            .map((mutation) => mutation.record)
            .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
          expect((await session.call('GET', `/${resource}`)).items).toEqual(expectedRecords);
          for (const device of devices) expect(device.queue.getRecords(resource)).toEqual(expectedRecords);
        }
        expect(devices.flatMap((device) => device.getUnsentMutations())).toEqual([]);
      } finally {
        for (const device of devices) device.account.close();
      }
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 20, endOnFailure: true });
});
