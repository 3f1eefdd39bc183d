import type { ReactNode } from 'react';

export function RecordingCard(): ReactNode {
  return null;
}
