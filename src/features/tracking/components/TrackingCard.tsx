import type { ReactNode } from 'react';

export function TrackingCard(): ReactNode {
  return null;
}
