import { Platform } from 'react-native';

import type { MediaPurpose } from '@/types/api';

import type { ApiClient } from './apiClient';
import { IMAGE_FORMATS } from './photos';

const UPLOAD_TIMEOUT_MS = 60_000;

declare global {
  // React Native's FormData streams a local file from this descriptor, which the DOM's type lacks.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** Uploads a result of `pickPhoto` or `compressPhoto` for the same purpose, and returns its media URL. */
export async function uploadPhoto(api: ApiClient, uri: string, purpose: MediaPurpose): Promise<string> {
  const format = IMAGE_FORMATS[purpose];
  const name = `photo.${format}`;
  const body = new FormData();
  body.append('purpose', purpose);
  if (Platform.OS === 'web') body.append('file', await (await fetch(uri)).blob(), name);
  else body.append('file', { uri, name, type: `image/${format}` });
  return (await api.sendRequest('post', '/media', { body, timeoutMs: UPLOAD_TIMEOUT_MS })).url;
}
