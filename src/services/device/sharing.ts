import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../sharing';

export function createDeviceSharing(): Sharing {
  return { shareFile: (uri, mimeType, dialogTitle) => shareAsync(uri, { mimeType, dialogTitle }) };
}
