import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';

import { buildUser, HttpError, SIGN_IN_CODE } from '../support/fakeServer';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

const FAVORITE = { itemType: 'material', itemId: 'kota-stone' };

async function queueFavoriteOffline() {
  await setOnline(false);
  await act(() => useSessionStore.getState().account.syncQueue.saveRecord('favorites', FAVORITE));
}

async function signIn(email) {
  await fillField('Email', email);
  await press('Email me a code');
  await fillField('6-digit code', SIGN_IN_CODE);
  await screen.findByText(/^What shall we plan/);
}

async function getUserStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter(
    (key) => key.includes('/users/') || key.endsWith('/session'),
  );
}

describe('home', () => {
  it.each([
    ['homeowner', {}, []],
    ['vendor', { vendorId: 'vendor-1' }, ['Inbox']],
    ['curator', {}, ['Admin']],
    ['curator', { vendorId: 'vendor-1' }, ['Inbox', 'Admin']],
  ])('shows a %s with %j the tiles %j', async (role, userFields, expectedTiles) => {
    await renderApp('/', { user: buildUser({ role, ...userFields }) });
    expect(['Inbox', 'Admin'].filter((title) => screen.queryByText(title))).toEqual(expectedTiles);
  });

  it('leads from an unknown link back to Home', async () => {
    await renderApp('/no/such/page');
    await press('Go to Home');
    expect(await screen.findByText('What shall we plan, Meera?')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('saves a changed budget band', async () => {
    const { user } = await renderApp('/profile');
    await press('Budget, Mid');
    await press('₹₹₹ Premium', 'radio');
    await screen.findByText('Profile updated');
    expect(user.budgetBand).toBe('premium');
  });

  it('keeps the saved value when the change cannot be sent', async () => {
    await renderApp('/profile');
    await setOnline(false);
    await press('Pets, No');
    await press('Yes', 'radio');
    await screen.findByText(/Can’t reach Aangan/);
    expect(await screen.findByRole('button', { name: 'Pets, No' })).toBeOnTheScreen();
  });

  it('switches the app to Hindi', async () => {
    await renderApp('/settings/language');
    await press(/^हिन्दी/, 'radio');
    expect(await screen.findByText('भाषा')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('says how many edits sign-out would lose', async () => {
    await renderApp('/profile');
    await queueFavoriteOffline();
    await press('Sign out');
    expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('erases the device storage of the user at sign-out', async () => {
    await renderApp('/profile');
    await queueFavoriteOffline();
    await press('Sign out');
    await press('Sign out');
    await screen.findByText('Email me a code');
    await waitFor(async () => expect(await getUserStorageKeys()).toEqual([]));
  });

  it('sends the edits queued before a 401 after the next sign-in', async () => {
    const { user } = await renderApp();
    await queueFavoriteOffline();
    server.usersByToken.clear();
    await setOnline(true);

    await signIn(user.email);

    await waitFor(() => expect([...server.getRecords(user, 'favorites').values()]).toMatchObject([FAVORITE]));
  });

  it('signs out on a 401 while a form has unsaved changes', async () => {
    await renderApp('/estimates/new');
    await fillField('Length in metres', '4');
    server.usersByToken.clear();
    await act(() => useSessionStore.getState().account.refresh());
    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  });

  it('sends none of the retained edits when another user signs in', async () => {
    await renderApp();
    await queueFavoriteOffline();
    server.usersByToken.clear();
    const { user: otherUser } = server.createSession(buildUser({ email: 'arjun@example.com' }));
    await setOnline(true);

    await signIn(otherUser.email);
    await act(() => useSessionStore.getState().account.refresh());

    expect(server.getRecords(otherUser, 'favorites').size).toBe(0);
  });
});

describe('account deletion', () => {
  it('disables the button until the confirmation word is typed', async () => {
    await renderApp('/settings/delete-account');
    await fillField('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('signs out and erases device storage', async () => {
    await renderApp('/settings/delete-account');
    await fillField('Type DELETE to confirm', 'delete ');
    await press('Delete my account');
    await screen.findByText('Email me a code');
    await waitFor(async () => expect(await getUserStorageKeys()).toEqual([]));
  });

  it('stays signed in when the server fails', async () => {
    server.on('DELETE /me', () => {
      throw new HttpError(503, 'service_unavailable', 'Unavailable right now');
    });
    await renderApp('/settings/delete-account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    expect(await screen.findByText('Unavailable right now')).toBeOnTheScreen();
    expect(useSessionStore.getState().account).not.toBeNull();
  });
});
