import type { Files } from '@/services/files';

export interface FakeFiles extends Files {}

export function createFakeFiles(): FakeFiles {
  return {};
}
