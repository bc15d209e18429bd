import { API_URL } from '@/config/environment';

/** The API's media URLs are relative to its address; a local file's URI is returned unchanged. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? API_URL + url : url;
}
