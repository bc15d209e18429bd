import { randomUUID } from 'node:crypto';

import { createHomeowner } from '../support/api';
import {
  attachFromGallery,
  createConversation,
  denyCamera,
  getMessageField,
  ROOM_PHOTO_PATH,
  sendText,
} from '../support/assistant';
import { getButton, getText, openApp, test } from '../support/fixtures';

const CONVERSATION_REQUESTS = 'http://localhost:5100/conversations**';

test('conversation list', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/assistant');
  await getText(page, 'Ask about your home').waitFor();
  await capture('assistant-list-empty');

  for (const question of [
    'Balcony plants',
    'Which low-carbon floor would suit a west-facing living room in a rented flat?',
    'Damp bedroom wall',
  ]) {
    await createConversation(homeowner, [question]);
  }
  await page.reload();
  await getButton(page, /^Damp/).waitFor();
  await capture('assistant-list');
  await getButton(page, 'Delete Balcony plants').click();
  await capture('assistant-list-delete');
});

test('loading, error and removed', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, `/assistant/${randomUUID()}`);
  await getText(page, 'This is no longer here').waitFor();
  await capture('assistant-chat-removed');

  await page.route(CONVERSATION_REQUESTS, () => {});
  await page.reload();
  await page.getByLabel('Loading').last().waitFor();
  await capture('assistant-chat-loading');
  await page.goto('/assistant');
  await getButton(page, 'New chat').waitFor();
  await capture('assistant-list-loading');

  await page.route(CONVERSATION_REQUESTS, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('assistant-list-error');
});

test('chat with a photo', async ({ page, homeowner, capture }) => {
  await page.context().grantPermissions(['camera']);
  await openApp(page, homeowner, '/assistant/new');
  await getMessageField(page).waitFor();
  await capture('assistant-chat-empty');
  await getButton(page, 'Add a photo').click();
  await capture('assistant-photo-source');
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Capture').click({ trial: true });
  await capture('assistant-photo-camera');
  await getButton(page, 'Close').click();

  await attachFromGallery(page, ROOM_PHOTO_PATH);
  await getMessageField(page).fill('This wall gets damp every monsoon. What should I finish it with?');
  await capture('assistant-photo-attached');
  await getButton(page, 'Send').click();
  await getText(page, /^This is a sample/).waitFor();
  await page.reload();
  await getText(page, /^This is a sample/).waitFor();
  await capture('assistant-chat');
  await getButton(page, 'View photo').click();
  await capture('assistant-photo-viewer');
  await getButton(page, 'Close').click();
  await sendText(page, 'And the floor? [slow]');
  await capture('assistant-chat-typing');
  await getButton(page, 'More options').click();
  await capture('assistant-chat-menu');
});

test('failures', async ({ page, context, capture }) => {
  const homeowner = await createHomeowner({ hasPets: true });
  const id = await createConversation(homeowner, ['Is tulsi safe for my cat?']);
  await denyCamera(page);
  await openApp(page, homeowner, `/assistant/${id}`);
  await getButton(page, 'Add a photo').click();
  await capture('assistant-photo-denied');
  await getButton(page, 'Continue with text').click();

  await sendText(page, `And how often should I water them in May? [error] ${id.slice(0, 4)}`);
  await getText(page, 'Not sent').waitFor();
  await capture('assistant-chat-failed');
  await context.setOffline(true);
  await capture('assistant-chat-offline');
  await context.setOffline(false);

  await createConversation(homeowner, Array(29).fill('Which paint?'));
  await page.goto('/assistant/new');
  await sendText(page, 'Which roof stays cool?');
  await getText(page, /^Daily limit/).waitFor();
  await capture('assistant-chat-limit');
  await getMessageField(page).fill('A very long question. '.repeat(92));
  await capture('assistant-chat-too-long');
});

test('Hindi', async ({ page, homeowner, capture }) => {
  const plant = await homeowner.findItem('/plants', 'Areca palm');
  await openApp(page, homeowner, '/assistant/new', { language: 'hi' });
  await getButton(page, 'भेजें').waitFor();
  await capture('assistant-hindi-empty');
  await page.goto(`/assistant/new?focusItemId=${plant.id}`);
  await getText(page, 'Areca palm').waitFor();
  await capture('assistant-hindi-focus');
  await getButton(page, /^हर मौसम/).click();
  await getButton(page, 'Areca palm').waitFor();
  await capture('assistant-hindi-chat');
});
