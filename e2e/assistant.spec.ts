import {
  attachFromGallery,
  createConversation,
  denyCamera,
  getMessageField,
  ROOM_PHOTO_PATH,
  sendText,
} from './support/assistant';
import { APP_API_REQUESTS } from './support/environment';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

const SAMPLE_REPLY = /^This is a sample reply/;
const HAVE_ENOUGH_DATA = 4;

const getPhotoWidth = (page) =>
  page
    .getByRole('dialog')
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);

/** A PNG of random pixels, which JPEG compresses poorly. */
async function createNoisePng(page, width, height) {
  const dataUrl = await page.evaluate(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pixels = new ImageData(width, height);
      pixels.data.forEach(
        (_, index) => (pixels.data[index] = index % 4 === 3 || Math.random() < 0.5 ? 255 : 0),
      );
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return canvas.toDataURL();
    },
    [width, height],
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('acceptance check 6: explains a denied camera permission, and text chat still works', async ({
  page,
  homeowner,
}) => {
  await denyCamera(page);
  await openApp(page, homeowner, '/assistant/new');

  await getButton(page, 'Add a photo').click();
  await expect(getText(page, /uses the camera only to photograph your room/)).toBeVisible();
  await getButton(page, 'Continue with text').click();
  await sendText(page, 'Which floor stays cool?');

  await expect(getText(page, SAMPLE_REPLY)).toBeVisible();
});

test('acceptance check 7: disables Send and shows the banner while offline', async ({
  page,
  context,
  homeowner,
}) => {
  await openApp(page, homeowner, '/assistant/new');
  await getMessageField(page).fill('Which floor stays cool?');

  await context.setOffline(true);
  await expect(getText(page, 'Offline – chat needs a connection')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();

  await context.setOffline(false);
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('acceptance check 8: marks a message failed on a model error, and Retry resends it', async ({
  page,
  homeowner,
}) => {
  await openApp(page, homeowner, '/assistant/new');

  await sendText(page, `[error] ${homeowner.user.id}`);
  await expect(getText(page, 'Not sent')).toBeVisible();
  await page.reload();
  await getButton(page, 'Retry').click();

  await expect(getText(page, SAMPLE_REPLY)).toHaveCount(1);
  await expect(getText(page, 'Not sent')).toBeHidden();
});

test('ends in Retry when the server never answers', async ({ page, homeowner }) => {
  await openApp(page, homeowner, '/assistant/new');
  await getMessageField(page).waitFor();
  await page.route(APP_API_REQUESTS, () => {});

  await sendText(page, 'Which floor stays cool?');
  await expect(page.getByLabel('The assistant is replying')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 60_000 });

  await page.unroute(APP_API_REQUESTS);
  await getButton(page, 'Retry').click();
  await expect(getText(page, SAMPLE_REPLY)).toBeVisible();
});

test('shows the daily limit on the 31st message', async ({ page, homeowner }) => {
  const id = await createConversation(homeowner, Array(30).fill('Which paint?'));
  await openApp(page, homeowner, `/assistant/${id}`);

  await sendText(page, 'One more');

  await expect(getText(page, 'Daily limit reached, resets at midnight IST')).toBeVisible();
});

test('loads older messages on scroll', async ({ page, homeowner }) => {
  const id = await createConversation(homeowner, ['Title', 'Second question', ...Array(15).fill('Paint?')]);
  await openApp(page, homeowner, `/assistant/${id}`);
  await getText(page, 'Paint?').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getText(page, 'Second question')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('asks about a material in Hindi, and its chip leads back to it', async ({ page, homeowner }) => {
  const material = await homeowner.findItem('/materials', 'Kota stone');
  await openApp(page, homeowner, `/materials/${material.id}`, { language: 'hi' });

  await getButton(page, /^पूछें/).click();
  await getButton(page, 'क्या Kota stone मेरे घर के लिए सही है?').click();
  await expect(getText(page, /^यह नमूने का जवाब है/)).toBeVisible();
  await getButton(page, 'Kota stone').click();

  await expect(page).toHaveURL(new RegExp(`/materials/${material.id}$`));
});

test('sends a camera photo that a second device can view', async ({ page, secondDevice, homeowner }) => {
  await page.context().grantPermissions(['camera']);
  await openApp(page, homeowner, '/assistant/new');
  await getMessageField(page).fill('Damp bedroom wall');

  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await getButton(page, 'Capture').click();
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Send').click();
  await getText(page, SAMPLE_REPLY).waitFor();

  await openApp(secondDevice, homeowner, '/assistant');
  await getButton(secondDevice, /^Damp bedroom wall/).click();
  await getButton(secondDevice, 'View photo').click();
  await expect.poll(() => getPhotoWidth(secondDevice)).toBeGreaterThan(0);
});

for (const [edgePixels, expectedEdgePixels] of [
  [1300, 1280],
  [600, 600],
]) {
  test(`turns a ${edgePixels} px PNG named a.jpg into a JPEG within the limits`, async ({
    page,
    homeowner,
  }) => {
    await openApp(page, homeowner, '/assistant/new');
    const buffer = await createNoisePng(page, edgePixels, edgePixels);

    await attachFromGallery(page, { name: 'a.jpg', mimeType: 'image/jpeg', buffer });

    const photo = await getButton(page, 'View photo')
      .locator('img')
      .last()
      .evaluate(async ({ src }) => {
        const blob = await (await fetch(src)).blob();
        return { type: blob.type, size: blob.size, width: (await createImageBitmap(blob)).width };
      });
    expect(photo).toMatchObject({ type: 'image/jpeg', width: expectedEdgePixels });
    expect(photo.size).toBeLessThanOrEqual(1_000_000);
  });
}

test('deletes a photo-only chat from its menu', async ({ page, homeowner }) => {
  await openApp(page, homeowner, '/assistant');
  await getText(page, 'Ask about your home').waitFor();
  await getButton(page, 'New chat').click();
  await attachFromGallery(page, ROOM_PHOTO_PATH);
  await getButton(page, 'Send').click();
  await getText(page, SAMPLE_REPLY).waitFor();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete chat').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Ask about your home')).toBeVisible();
  expect((await homeowner.call('GET', '/conversations')).items).toEqual([]);
});
