import { screen } from '@testing-library/react-native';

import { buildUser, HttpError, SIGN_IN_CODE } from '../support/fakeServer';
import { fillField, launchApp, press, server } from '../support/renderApp';

async function requestCode(email = 'meera@example.com') {
  await launchApp();
  await fillField('Email', email);
  await press('Email me a code');
}

async function openOnboarding() {
  await requestCode();
  await fillField('6-digit code', SIGN_IN_CODE);
}

describe('sign-in', () => {
  it('sends the email address trimmed and in lower case', async () => {
    await requestCode(' Meera@Example.com');
    expect(server.requests[0].body).toEqual({ email: 'meera@example.com' });
  });

  it('shows an error and sends nothing when the address has no domain suffix', async () => {
    await requestCode('meera@example');
    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('shows the server message when the code cannot be mailed', async () => {
    server.on('POST /auth/codes', () => {
      throw new HttpError(503, 'smtp_failure', 'We could not send the email');
    });
    await requestCode();
    expect(await screen.findByText('We could not send the email')).toBeOnTheScreen();
  });

  it('opens Home when a returning user pastes the code with a space', async () => {
    server.createSession(buildUser());
    await requestCode();
    await fillField('6-digit code', '482 913');
    expect(await screen.findByText('What shall we plan, Meera?')).toBeOnTheScreen();
  });

  it('stays on the code screen when the code is refused', async () => {
    await requestCode();
    await fillField('6-digit code', '000000');
    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('replaces a refused code with one that is pasted after it', async () => {
    server.createSession(buildUser());
    await requestCode();
    await fillField('6-digit code', '000000');
    await screen.findByText('Sign-in failed, try again');
    await fillField('6-digit code', `000000${SIGN_IN_CODE}`);
    expect(await screen.findByText('What shall we plan, Meera?')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('saves the profile with the climate zone of a city found by alias', async () => {
    await openOnboarding();
    await fillField('Your name', ' Meera ');
    await press(/^City/);
    await fillField('Search cities', 'bangalore');
    await press(/Bengaluru/, 'radio');
    await press('Continue');

    expect(await screen.findByText('What shall we plan, Meera?')).toBeOnTheScreen();
    expect(server.usersByEmail.get('meera@example.com')).toMatchObject({
      city: 'Bengaluru',
      climateZone: 'temperate',
    });
  });

  it('marks the missing answers when Continue is pressed', async () => {
    await openOnboarding();
    await press('Continue');
    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });
});
