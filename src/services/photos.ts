import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { MediaPurpose } from '@/types/api';

const MAX_EDGE_PIXELS = 1280;
const MAX_FILE_BYTES = 1_000_000;
const COMPRESSION_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Catalog images use WebP, which keeps transparency. */
export const IMAGE_FORMATS = { chat: SaveFormat.JPEG, catalog: SaveFormat.WEBP } as const;

/** Returns the local URI of the chosen photo, compressed, or null if the user cancels. It needs no permission. */
export async function pickPhoto(purpose: MediaPurpose): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0] ? compressPhoto(assets[0].uri, purpose) : null;
}

/** Always re-encodes, so the result has the purpose's format whatever the source file's name claims. */
export async function compressPhoto(uri: string, purpose: MediaPurpose): Promise<string> {
  const image = await renderWithinMaxEdge(uri);
  try {
    for (const compress of COMPRESSION_QUALITIES) {
      // The result has no size field; the base64 length gives the size on every platform.
      const result = await image.saveAsync({ format: IMAGE_FORMATS[purpose], compress, base64: true });
      if (result.base64 && (result.base64.length * 3) / 4 <= MAX_FILE_BYTES) return result.uri;
    }
    throw new Error(`The image exceeds ${MAX_FILE_BYTES} bytes at the lowest quality`);
  } finally {
    image.release();
  }
}

async function renderWithinMaxEdge(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size has the EXIF orientation applied, which the picker's reported size may not.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_EDGE_PIXELS) return original;
    original.release();
    const size = width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}
