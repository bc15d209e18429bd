import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAirKit } from '../support/airKits';
import { buildUser } from '../support/fakeServer';
import { archivePlant, expectAirKits, pressRapidly } from '../support/plantScreens';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

async function renderAirKit(quantities, user = buildUser()) {
  const kit = buildAirKit({ quantities });
  const app = await renderApp(`/air-kits/${kit.id}`, { user, records: { airkits: [kit] } });
  await screen.findByRole('button', { name: 'Add plants' });
  return app;
}

describe('air kits', () => {
  it('creates a kit and adds a plant from the picker', async () => {
    const { user } = await renderApp('/air-kits');
    await press('Create an air kit');
    await fillField('Name', 'Hall');
    await press('Create');
    await press('Add plants');
    await fillField('Search plants', 'jade');
    await press('Add Jade plant');
    await expectAirKits(user, [{ name: 'Hall', items: [{ plantId: 'jade-plant', quantity: 1 }] }]);
  });

  it('replaces the create button with the limit at 100 kits', async () => {
    await renderApp('/air-kits', { records: { airkits: Array.from({ length: 100 }, () => buildAirKit()) } });
    expect(await screen.findByText(/You can keep 100 air kits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create an air kit' })).toBeNull();
  });

  it('refuses a new kit when another device reaches the limit while the form is open', async () => {
    const airkits = Array.from({ length: 100 }, () => buildAirKit());
    await renderApp('/air-kits', { records: { airkits: airkits.slice(1) } });
    await press('Create an air kit');
    await fillField('Name', 'Hall');
    server.on('GET /airkits', () => ({ items: airkits }));
    await setOnline(false);
    await setOnline(true);
    await screen.findByText(/You can keep 100/, { includeHiddenElements: true });
    await press('Create');
    expect(screen.getByRole('alert', { name: /You can keep 100 air kits/ })).toBeOnTheScreen();
  });

  it('counts every rapid stepper tap', async () => {
    const { user } = await renderAirKit({ tulsi: 1 });
    await pressRapidly('One more Tulsi', 7);
    await expectAirKits(user, [{ items: [{ quantity: 8 }] }]);
  });

  it('disables the increment button at quantity 20', async () => {
    await renderAirKit({ tulsi: 19 });
    await press('One more Tulsi');
    expect(screen.getByRole('button', { name: 'One more Tulsi' })).toBeDisabled();
  });

  it('restores a removed plant at its index on Undo, keeping later edits', async () => {
    const { user } = await renderAirKit({ tulsi: 1, 'zz-plant': 1 });
    await press('Remove Tulsi');
    await press('One more ZZ plant');
    expect(screen.queryByText('Tulsi')).toBeNull();
    await press('Undo');
    await expectAirKits(user, [
      {
        items: [
          { plantId: 'tulsi', quantity: 1 },
          { plantId: 'zz-plant', quantity: 2 },
        ],
      },
    ]);
  });

  it('does not restore a deleted kit on Undo', async () => {
    const { user } = await renderAirKit({ tulsi: 1 });
    await press('Remove Tulsi');
    const undoButton = await screen.findByRole('button', { name: 'Undo' });
    await press('More options');
    await press('Delete');
    const deleteButton = screen.getByRole('button', { name: 'Delete' });
    await act(async () => {
      fireEvent.press(deleteButton);
      fireEvent.press(undoButton);
    });
    await expectAirKits(user, []);
  });

  it('summarizes care and warns a pet owner', async () => {
    await renderAirKit({ 'snake-plant': 2, 'areca-palm': 1 }, buildUser({ hasPets: true }));
    expect(await screen.findByLabelText('Water every 5–14 days')).toBeOnTheScreen();
    expect(screen.getByText('Bedroom · 3 plants')).toBeOnTheScreen();
    expect(screen.getByText('Keep away from pets: Snake plant')).toBeOnTheScreen();
  });

  it('shows no pet warning to a user without pets', async () => {
    await renderAirKit({ 'snake-plant': 2 });
    await screen.findByText('Care summary');
    expect(screen.queryByText(/Keep away from pets/)).toBeNull();
  });

  it('does not call a kit pet safe while the cached catalog lacks one of its plants', async () => {
    const kit = buildAirKit({ quantities: { 'areca-palm': 1 } });
    const items = [...kit.items, { plantId: 'new-plant', quantity: 1 }];
    const airkits = [kit, buildAirKit({ name: 'Newer kit', items })];
    await renderApp('/air-kits', { user: buildUser({ hasPets: true }), records: { airkits } });
    await screen.findAllByText('Pet safe');
    expect(screen.getByRole('button', { name: /Newer kit/ })).not.toHaveTextContent(/Pet safe/);
  });

  it('opens a kit once on a double tap', async () => {
    const { getPathname } = await renderApp('/air-kits', {
      records: { airkits: [buildAirKit({ name: 'Hall' })] },
    });
    await pressRapidly(/Hall/, 2);
    await screen.findByRole('button', { name: 'Add plants' });
    await press('Back');
    expect(getPathname()).toBe('/air-kits');
  });

  it('marks an archived plant in the kit and omits it from the picker', async () => {
    archivePlant('tulsi');
    await renderAirKit({ tulsi: 1 });
    expect(await screen.findByText('no longer listed')).toBeOnTheScreen();
    await press('Add plants');
    await fillField('Search plants', 'tulsi');
    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  it('rejects a name of 41 characters', async () => {
    await renderAirKit({});
    await press('More options');
    await press(/^Rename/);
    await fillField('Name', 'a'.repeat(41));
    await press('Save');
    expect(screen.getByText('Keep it to 40 characters')).toBeOnTheScreen();
  });

  it('marks an offline rename and syncs it on reconnect', async () => {
    const { user } = await renderAirKit({ tulsi: 3 });
    await setOnline(false);
    await press('More options');
    await press(/^Rename/);
    await fillField('Name', 'Puja corner');
    await press('Save');
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
    await setOnline(true);
    await expectAirKits(user, [{ name: 'Puja corner', items: [{ quantity: 3 }] }]);
  });
});
