import { saveEstimate } from '../support/estimates';
import { getButton, openApp, test } from '../support/fixtures';

const ROOM_SIZES = [
  [0.5, 0.5, 6],
  [30, 0.5, 2],
  [0.5, 30, 6],
  [30, 30, 2],
  [9, 5, 3],
  [1.2, 3, 2.4],
];

test('room previews of extreme proportions', async ({ page, homeowner, capture }) => {
  const materials = ['Athangudi tiles', 'Laterite stone blocks'];
  const { id } = await saveEstimate(homeowner, { materials });
  await openApp(page, homeowner, `/estimates/${id}`);
  await getButton(page, 'Add material').waitFor();
  for (const size of ROOM_SIZES) {
    for (const [index, dimension] of ['Length', 'Width', 'Height'].entries()) {
      await page.getByLabel(`${dimension} in metres`).fill(String(size[index]));
    }
    await capture(`room-preview-${size.join('x')}`);
  }
});
