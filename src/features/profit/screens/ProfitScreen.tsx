import type { ReactNode } from 'react';

export function ProfitScreen(): ReactNode {
  return null;
}
