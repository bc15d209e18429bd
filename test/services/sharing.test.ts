import * as Sharing from 'expo-sharing';

import { shareFile } from '@/services/sharing';
import { showErrorToast } from '@/services/toast';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('@/services/toast', () => ({ showErrorToast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('passes the file type in the form of each platform', async () => {
  Sharing.isAvailableAsync.mockResolvedValue(true);
  await shareFile('file:///cache/hall.pdf', { mimeType: 'application/pdf', title: 'Hall' });
  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/hall.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Hall',
  });
});

it('shows an error toast when the device has no share sheet', async () => {
  Sharing.isAvailableAsync.mockResolvedValue(false);
  await shareFile('file:///cache/board.jpg', { mimeType: 'image/jpeg', title: 'Hall' });
  expect(showErrorToast).toHaveBeenCalledWith('Sharing isn’t available on this device');
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});
