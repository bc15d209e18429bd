import { randomUUID } from 'node:crypto';

import { getButton } from './fixtures';

export const ROOM_PHOTO_PATH = 'assets/rooms/bedroom.webp';

export const getMessageField = (page) => page.getByLabel('Message', { exact: true });

export async function sendText(page, text) {
  await getMessageField(page).fill(text);
  await getButton(page, 'Send').click();
}

/** `file` is a path or a `{ name, mimeType, buffer }`. */
export async function attachFromGallery(page, file) {
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(file);
  await getButton(page, 'Remove photo').waitFor();
}

export async function denyCamera(page) {
  // Granting an empty list denies every other permission.
  await page.context().grantPermissions([]);
}

/** Creates a conversation with one exchange per question, and returns its ID. */
export async function createConversation(session, questions) {
  const id = randomUUID();
  await session.call('POST', '/conversations', { id });
  for (const text of questions) {
    await session.call('POST', `/conversations/${id}/messages`, { id: randomUUID(), text });
  }
  return id;
}
