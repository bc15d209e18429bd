import { act, screen, waitFor, within } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { useSessionStore } from '@/stores/sessionStore';

import { getMaterial, materials } from '../support/catalog';
import { buildEstimate } from '../support/estimates';
import { HttpError } from '../support/fakeServer';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments) {
    return { uri: segments.join('/'), move: jest.fn() };
  },
}));

const TOTAL = '₹12,800 – ₹38,500';

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const listEstimates = (user) => [...server.getRecords(user, 'estimates').values()];
const expectEstimates = (user, expected) =>
  waitFor(() => expect(listEstimates(user)).toMatchObject(expected));

async function openNewEstimate(options) {
  const app = await renderApp(
    '/estimates/new?roomType=bedroom&materialIds=vitrified-tile,clay-paint',
    options,
  );
  await fillField('Length in metres', '4');
  await fillField('Width in metres', '3');
  return app;
}

function openSavedEstimate(estimate = buildEstimate()) {
  return renderApp(`/estimates/${estimate.id}`, { records: { estimates: [estimate] } });
}

async function submitName(name) {
  await fillField('Name', name);
  await press('Save');
}

describe('estimator form', () => {
  it('shows the total, carbon and contractor range of preselected materials', async () => {
    await openNewEstimate();
    await expectText(TOTAL);
    await expectText('With 25% labour · 224 kg CO₂e');
    await expectText('₹23,800 – ₹56,000');
  });

  it('shows an inline error and disables Save when heightM exceeds 6', async () => {
    await openNewEstimate();
    await fillField('Height in metres', '8');
    await expectText('Height must be between 2 and 6 m');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('states the limits in feet and inches when that unit is chosen', async () => {
    await openNewEstimate();
    await press('ft', 'radio');
    await fillField('Height, feet', '25');
    await expectText('Height must be between 6 ft 7 in and 19 ft 8 in');
  });

  it('stores the dimensions unchanged after the unit is switched', async () => {
    const { user } = await openSavedEstimate(buildEstimate({ lengthM: 4.1234 }));
    await press('ft', 'radio');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
    await press('Study', 'radio');
    await press('Save');
    await expectEstimates(user, [{ roomType: 'study', lengthM: 4.1234, widthM: 3, heightM: 3 }]);
  });

  it('offers only the materials of the surface, and marks those unsuited to a wet room', async () => {
    await renderApp('/estimates/new?roomType=bathroom');
    await press(/^Floor/);
    await fillField('Search materials', 'bamboo');
    const option = await screen.findByRole('button', { name: /Bamboo flooring/ });
    expect(within(option).getByText('Not for wet rooms')).toBeOnTheScreen();
    expect(screen.queryByText('Bamboo plywood')).toBeNull();
  });

  it('disables Add material at 10 lines', async () => {
    await openSavedEstimate(buildEstimate({ lines: materials.slice(0, 10).map((material) => [material]) }));
    expect(await screen.findByRole('button', { name: 'Add material' })).toBeDisabled();
  });

  it('swaps to a lower-carbon floor offline, and Undo restores the line', async () => {
    await openNewEstimate();
    await setOnline(false);
    await press('Swap to save 173 kg CO₂e');
    await press('Use this floor');
    await expectText('With 25% labour · 51 kg CO₂e');
    await press('Undo');
    await expectText(TOTAL);
  });

  it('asks before leaving with unsaved changes', async () => {
    const { getPathname } = await openNewEstimate();
    await press('Back');
    await press('Keep editing');
    expect(getPathname()).toBe('/estimates/new');
  });

  it('shares a PDF under the name of the estimate', async () => {
    await openSavedEstimate();
    await press('Share as PDF');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/Guest bedroom estimate.pdf',
        expect.objectContaining({ mimeType: 'application/pdf' }),
      ),
    );
    expect(printToFileAsync.mock.lastCall[0].html).toContain(TOTAL);
  });
});

describe('saving', () => {
  it('stores the name as typed and shows it as the title', async () => {
    const { user } = await openNewEstimate();
    await press('Save');
    await submitName('<b>Hall</b> & "puja"');
    await expectEstimates(user, [
      { name: '<b>Hall</b> & "puja"', totalLowInr: 12_800, totalHighInr: 38_500 },
    ]);
    await expectText('<b>Hall</b> & "puja"');
  });

  it('creates one estimate when the name is submitted twice', async () => {
    await openNewEstimate();
    await press('Save');
    const { onSubmitEditing } = (await screen.findByLabelText('Name')).props;
    await act(() => Promise.all([onSubmitEditing(), onSubmitEditing()]));
    expect(useSessionStore.getState().account.syncQueue.getRecords('estimates')).toHaveLength(1);
  });

  it('saves a new estimate before Get quotes opens the vendors', async () => {
    const { user, getPathname, getSearchParams } = await openNewEstimate();
    await press('Get quotes');
    await submitName('Hall');
    await expectEstimates(user, [{ name: 'Hall' }]);
    expect(getPathname()).toBe('/vendors');
    expect(getSearchParams().estimateId).toBe(listEstimates(user)[0].id);
  });

  it('shows the saved estimate on return from the vendors', async () => {
    await openNewEstimate();
    await press('Get quotes');
    await submitName('Hall');
    await act(async () => router.back());
    expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  it('explains the limit of 200, and keeps the draft while the user opens the list', async () => {
    await openNewEstimate({ records: { estimates: Array.from({ length: 200 }, () => buildEstimate()) } });
    await press('Save');
    await press('See my estimates');
    await act(async () => router.back());
    expect(await screen.findByLabelText('Length in metres')).toHaveDisplayValue('4');
  });

  it('shows the reason when the server refuses an edit', async () => {
    server.on('PUT /estimates/{id}', () => {
      throw new HttpError(422, 'unknown_refusal', 'The server refused this');
    });
    await openSavedEstimate();
    await fillField('Length in metres', '5');
    await press('Save');
    await expectText('This change is only on this phone. The server refused this');
  });
});

describe('a saved estimate', () => {
  const cheaperStone = { ...getMaterial('kota-stone'), priceMinInr: 20, priceMaxInr: 40 };

  it('shows the old and new total before Refresh prices changes anything', async () => {
    const { user } = await openSavedEstimate(buildEstimate({ lines: [[cheaperStone]] }));
    await press('Refresh prices');
    await expectText('₹3,600 – ₹7,100');
    await expectText('₹7,100 – ₹14,200');
    await press('Use the latest prices');
    await press('Save');
    await expectEstimates(user, [{ totalLowInr: 7100, totalHighInr: 14_200 }]);
  });

  it('marks an archived material as no longer listed', async () => {
    server.on('GET /materials', () => ({ items: [{ ...cheaperStone, archived: true }] }));
    await openSavedEstimate(buildEstimate({ lines: [[cheaperStone]] }));
    await expectText('no longer listed');
  });

  it('duplicates the edited figures and leaves the original as saved', async () => {
    const { user } = await openSavedEstimate();
    await fillField('Length in metres', '5');
    await press('More options');
    await press(/^Duplicate/);
    await press('Save');
    await expectEstimates(user, [
      { name: 'Guest bedroom', lengthM: 4 },
      { name: 'Guest bedroom (copy)', lengthM: 5 },
    ]);
    await expectText('Guest bedroom (copy)');
  });

  it('keeps unsaved changes as a new estimate after another device deletes it', async () => {
    const { user } = await openSavedEstimate();
    await fillField('Length in metres', '5');
    server.getRecords(user, 'estimates').clear();
    await act(() => useSessionStore.getState().account.refresh());
    await expectText(/^This estimate was deleted/);
    await press('Save');
    await submitName('Hall');
    await expectEstimates(user, [{ name: 'Hall', lengthM: 5 }]);
  });

  it('is deleted after confirmation, without asking about its unsaved changes', async () => {
    const { user, getPathname } = await openSavedEstimate();
    await fillField('Length in metres', '5');
    await press('More options');
    await press('Delete');
    await press('Delete');
    await expectEstimates(user, []);
    expect(getPathname()).toBe('/');
  });
});

describe('saved estimates list', () => {
  it('opens the estimator from the empty prompt', async () => {
    const { getPathname } = await renderApp('/saved?tab=estimates');
    await press('New estimate');
    expect(getPathname()).toBe('/estimates/new');
  });

  it('marks an estimate renamed offline until it syncs', async () => {
    const { user } = await renderApp('/saved?tab=estimates', { records: { estimates: [buildEstimate()] } });
    await press('Options for Guest bedroom');
    await setOnline(false);
    await press('Rename');
    await submitName('Study');
    await expectText('Waiting to sync');
    await setOnline(true);
    await expectEstimates(user, [{ name: 'Study' }]);
    await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
  });
});
