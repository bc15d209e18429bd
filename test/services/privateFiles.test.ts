import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { erasePrivateFiles } from '@/services/privateFiles';

const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

it.each(['Camera/a.jpg', 'ImagePicker/a.heic', 'ImageManipulator/a.jpg', 'Hall.pdf'])(
  'deletes %s',
  async (path) => {
    const file = createCacheFile(path);

    await erasePrivateFiles();

    expect(file.exists).toBe(false);
  },
);

it('keeps the disk cache of catalog images', async () => {
  const file = createCacheFile('image_manager_disk_cache/journal');

  await erasePrivateFiles();

  expect(file.exists).toBe(true);
});

it('clears the memory cache, which holds viewed chat photos', async () => {
  clearMemoryCache.mockClear();

  await erasePrivateFiles();

  expect(clearMemoryCache).toHaveBeenCalledTimes(1);
});
