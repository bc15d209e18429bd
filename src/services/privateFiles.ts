import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

// The output directories of expo-camera, expo-image-picker and expo-image-manipulator, and shared estimates.
const PRIVATE_ENTRY_PATTERN = /^(Camera|ImagePicker|ImageManipulator|.+\.pdf)$/;

/** Removes the user's photos and documents from the device. The disk cache of public images stays. */
export async function erasePrivateFiles(): Promise<void> {
  // A browser holds these files as blob URLs, which end with the page.
  if (Platform.OS === 'web') return;
  for (const entry of Paths.cache.list()) {
    if (PRIVATE_ENTRY_PATTERN.test(entry.name)) entry.delete();
  }
  await Image.clearMemoryCache();
}
