import type { ReactNode } from 'react';

export function DrivesScreen({ header }: { header: ReactNode }): ReactNode {
  return header;
}
