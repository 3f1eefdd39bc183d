import type { AppThunk } from '@/store/types';

export function registerTrackingTasks(_runTask: (task: AppThunk<unknown>) => Promise<void>): void {}
