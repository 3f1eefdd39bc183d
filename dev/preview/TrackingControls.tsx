import type { ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import type { FakeServices } from '../fakes/create-fake-services';

export function TrackingControls(_props: { runtime: Runtime; services: FakeServices }): ReactNode {
  return null;
}
