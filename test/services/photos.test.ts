import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { compressPhoto, pickPhoto } from '@/services/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

/** The saved file's URI describes it, and its size is proportional to the quality. */
function mockSourceImage(sourceWidth, sourceHeight, fullQualityBytes = 1000) {
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize({ width, height }) {
      scale = width ? width / sourceWidth : height / sourceHeight;
      return context;
    },
    async renderAsync() {
      const [width, height] = [sourceWidth, sourceHeight].map((edge) => Math.round(edge * scale));
      const saveAsync = async ({ format, compress }) => ({
        uri: `${width}x${height} ${format} ${compress}`,
        base64: Buffer.alloc(fullQualityBytes * compress).toString('base64'),
      });
      return { width, height, saveAsync, release: jest.fn() };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

it.each([
  [4000, 3000, '1280x960'],
  [3000, 4000, '960x1280'],
  [600, 400, '600x400'],
])('fits %i × %i px within 1280 px without enlarging', async (width, height, expectedSize) => {
  mockSourceImage(width, height);

  expect(await compressPhoto('room.jpg', 'chat')).toBe(`${expectedSize} jpeg 0.8`);
});

it('lowers the quality until the file is at most 1 MB', async () => {
  mockSourceImage(4000, 3000, 2_000_000);

  expect(await compressPhoto('room.jpg', 'chat')).toBe('1280x960 jpeg 0.4');
});

it('rejects when the lowest quality still exceeds 1 MB', async () => {
  mockSourceImage(4000, 3000, 6_000_000);

  await expect(compressPhoto('room.jpg', 'chat')).rejects.toThrow('exceeds 1000000 bytes');
});

it('re-encodes a small HEIC file named a.jpg as JPEG', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.jpg', mimeType: 'image/heic' }] });
  mockSourceImage(600, 400);

  expect(await pickPhoto('chat')).toBe('600x400 jpeg 0.8');
});

it('encodes a catalog image as WebP', async () => {
  mockSourceImage(600, 600);

  expect(await compressPhoto('plant.png', 'catalog')).toBe('600x600 webp 0.8');
});

it('returns null when the user cancels the picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('chat')).toBeNull();
});
