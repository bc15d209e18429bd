import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AccessibilityInfo, FlatList, Linking } from 'react-native';

import { pickPhoto } from '@/services/photos';
import { signOut } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { buildMessage, FakeAssistant } from '../support/assistant';
import { buildUser, HttpError } from '../support/fakeServer';
import { closeApp, fillField, launchApp, press, renderApp, server, setOnline } from '../support/renderApp';

let mockPermission;

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [mockPermission, async () => mockPermission, async () => mockPermission],
}));
jest.mock('@/services/photos', () => ({ ...jest.requireActual('@/services/photos'), pickPhoto: jest.fn() }));

// The list's batching timer would otherwise update its state outside act(). Unmounting clears the timer.
FlatList.defaultProps = { updateCellsBatchingPeriod: 60_000 };

const MODEL_ERROR = new HttpError(502, 'assistant_unavailable', 'The assistant couldn’t answer, try again');
const LIMIT_MESSAGE = 'Daily limit reached, resets at midnight IST';

let assistant;

beforeEach(() => {
  assistant = new FakeAssistant(server);
  mockPermission = { status: 'granted', granted: true, canAskAgain: true };
  pickPhoto.mockResolvedValue('file:///cache/room.jpg');
});

const findButton = (name) => screen.findByRole('button', { name });
const findReplyChip = () => findButton('Lime plaster');
const getSentBodies = () =>
  server.requests
    .filter(({ method, path }) => method === 'POST' && path.endsWith('/messages'))
    .map(({ body }) => body);

async function sendText(text) {
  await fillField('Message', text);
  await press('Send');
}

async function attachPhoto() {
  await press('Add a photo');
  await press('Choose from gallery');
  await findButton('Remove photo');
}

describe('chat', () => {
  it('shows the reply without markup, with a chip that opens the material', async () => {
    const app = await renderApp('/assistant/new');

    await sendText('Damp wall');

    expect(await screen.findByText('Try Lime plaster with:')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Damp wall' })).toBeOnTheScreen();
    await press('Lime plaster');
    expect(app.getPathname()).toBe('/materials/lime-plaster');
  });

  it('announces the reply to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await renderApp('/assistant/new');

    await sendText('Damp wall');

    await findReplyChip();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The assistant replied');
  });

  it('warns on the chip of an unsafe plant when the user has pets', async () => {
    assistant.addExchange('chat-1');

    await renderApp('/assistant/chat-1', { user: buildUser({ hasPets: true }) });

    expect(await findButton('Snake plant, Keep away from pets')).toBeOnTheScreen();
  });

  it('sends the focus item with a starter question', async () => {
    await renderApp('/assistant/new?focusItemId=kota-stone');

    await press('Is Kota stone right for my home?');

    await findReplyChip();
    expect(getSentBodies()).toMatchObject([{ focusItemIds: ['kota-stone'] }]);
  });

  it('disables Send and keeps the text when it exceeds 2,000 characters', async () => {
    await renderApp('/assistant/new');

    await fillField('Message', 'x'.repeat(2005));

    expect(screen.getByText('Shorten your message by 5 characters')).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });

  it('shows the cached history offline after a restart, with Send disabled', async () => {
    await renderApp('/assistant/new');
    await sendText('Damp wall');
    await findReplyChip();
    await closeApp();
    server.isReachable = false;

    await launchApp(`/assistant/${[...assistant.conversations.keys()][0]}`);
    await setOnline(false);
    await fillField('Message', 'And the floor?');

    expect(await findReplyChip()).toBeOnTheScreen();
    expect(screen.getByText('Offline – chat needs a connection')).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });

  it('keeps the typed draft and its photo across a restart', async () => {
    await renderApp('/assistant/new');
    await fillField('Message', 'Half a question');
    await attachPhoto();
    await closeApp();

    await launchApp('/assistant/new');

    expect(await screen.findByDisplayValue('Half a question')).toBeOnTheScreen();
    expect(await findButton('Remove photo')).toBeOnTheScreen();
  });

  it('polls for the reply to a message that the server is still answering', async () => {
    const { messages } = assistant.addConversation('chat-1');
    messages.push(buildMessage({ status: 'sending' }));
    await renderApp('/assistant/chat-1');
    await screen.findByLabelText('The assistant is replying');

    assistant.addExchange('chat-1', { id: messages.pop().id });

    expect(await findReplyChip()).toBeOnTheScreen();
    expect(screen.queryByLabelText('The assistant is replying')).toBeNull();
  });

  it('says that a conversation deleted elsewhere is gone', async () => {
    await renderApp('/assistant/chat-1');

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('failed messages', () => {
  it('resends the same message ID on Retry', async () => {
    assistant.failures.push(MODEL_ERROR);
    await renderApp('/assistant/new');
    await sendText('Damp wall');

    await press('Retry');

    await findReplyChip();
    const [firstBody, secondBody] = getSentBodies();
    expect(secondBody).toEqual(firstBody);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('shows the daily limit', async () => {
    assistant.failures.push(new HttpError(429, 'daily_limit_reached', LIMIT_MESSAGE));
    await renderApp('/assistant/new');

    await sendText('One more');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('returns an unsent message to the composer on Edit', async () => {
    await renderApp('/assistant/new');
    server.isReachable = false;
    await sendText('Damp wal');

    await press('Edit message');

    expect(await screen.findByDisplayValue('Damp wal')).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it("keeps the new chat's draft on Edit of another chat's only message", async () => {
    await renderApp('/assistant');
    await screen.findByText('Ask about your home');
    await press('New chat');
    server.isReachable = false;
    await sendText('Damp wall');
    await press('Back');
    await press('New chat');
    await fillField('Message', 'Which floor?');
    await press('Back');

    await press('Damp wall, Not sent');
    await press('Edit message');

    expect(await screen.findByLabelText('Message')).toHaveProp('value', 'Which floor?\nDamp wall');
  });

  it('shows the reply, not Retry, when only the response was lost', async () => {
    server.on('POST /conversations/{id}/messages', ({ params, body }) => {
      assistant.addExchange(params.id, body);
      throw new Error('Connection reset');
    });
    await renderApp('/assistant/new');

    await sendText('Damp wall');

    await findReplyChip();
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('keeps a failed photo message across a restart, and uploads it on Retry', async () => {
    await renderApp('/assistant/new');
    await attachPhoto();
    server.isReachable = false;
    await sendText('Damp wall');
    await screen.findByText('Not sent');
    await closeApp();
    server.isReachable = true;

    await launchApp('/assistant');
    await press('Damp wall, Not sent');
    await press('Retry');

    await findReplyChip();
    expect(getSentBodies()).toMatchObject([{ text: 'Damp wall', photoUrl: assistant.uploadUrls[0] }]);
  });

  it.each([
    ['reuses the upload after a model error', [], 1],
    [
      'uploads again when the server has deleted the upload',
      [new HttpError(422, 'validation_failed', 'Invalid', { photoUrl: 'Upload the photo again' })],
      2,
    ],
  ])('%s', async (_name, retryFailures, expectedUploadCount) => {
    assistant.failures.push(MODEL_ERROR, ...retryFailures);
    await renderApp('/assistant/new');
    await attachPhoto();
    await press('Send');

    await press('Retry');

    await findReplyChip();
    expect(assistant.uploadUrls).toHaveLength(expectedUploadCount);
    expect(getSentBodies().at(-1).photoUrl).toBe(assistant.uploadUrls.at(-1));
  });
});

describe('photos', () => {
  it('offers Settings when the camera permission is permanently denied', async () => {
    mockPermission = { status: 'denied', granted: false, canAskAgain: false };
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/assistant/new');

    await press('Add a photo');
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    await press('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('erases the file of an attached photo at sign-out', async () => {
    const photoFile = new File(Paths.cache, 'ImageManipulator', 'room.jpg');
    photoFile.create({ intermediates: true });
    pickPhoto.mockResolvedValue(photoFile.uri);
    await renderApp('/assistant/new');
    await attachPhoto();

    await act(() => signOut(useSessionStore.getState().account));

    expect(photoFile.exists).toBe(false);
  });

  it('reports a photo that cannot be decoded', async () => {
    pickPhoto.mockRejectedValue(new Error('Decoding failed'));
    await renderApp('/assistant/new');

    await press('Add a photo');
    await press('Choose from gallery');

    expect(await screen.findByText('Couldn’t open that photo. Try another one.')).toBeOnTheScreen();
  });
});

describe('conversation list', () => {
  it('lists a new chat after going back', async () => {
    await renderApp('/assistant');
    await screen.findByText('Ask about your home');
    await press('New chat');
    await sendText('Damp wall');
    await findReplyChip();

    await press('Back');

    expect(await findButton('Damp wall, Today')).toBeOnTheScreen();
  });

  it('deletes a conversation after confirmation', async () => {
    assistant.addExchange('chat-1');
    await renderApp('/assistant');

    await press('Delete Which floor?');
    await press('Delete');

    await waitFor(() => expect(assistant.conversations.size).toBe(0));
    expect(await screen.findByText('Ask about your home')).toBeOnTheScreen();
  });
});
