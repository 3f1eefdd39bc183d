import type {
  LocationAccess,
  LocationService,
  LocationStatus,
  ServiceNotification,
} from '@/services/location';
import { createObservable, type Observable } from './observable';

export interface FakeLocationService extends LocationService {
  status: Observable<LocationStatus>;
  /** The highest access that the driver grants when prompted. */
  promptAnswer: Observable<Exclude<LocationAccess, 'undetermined'>>;
  /** The service's notification while updates run, and otherwise null. */
  updates: Observable<ServiceNotification | null>;
  prompts: ('foreground' | 'background')[];
}

/** Everything is granted by default. Pass `{ access: 'undetermined' }` for a phone that has not asked yet. */
export function createFakeLocation(initialStatus: Partial<LocationStatus> = {}): FakeLocationService {
  const status = createObservable<LocationStatus>({
    access: 'always',
    canPrompt: true,
    isPrecise: true,
    isServiceEnabled: true,
    ...initialStatus,
  });
  const promptAnswer: FakeLocationService['promptAnswer'] = createObservable('always');
  const updates = createObservable<ServiceNotification | null>(null);
  const prompts: FakeLocationService['prompts'] = [];
  const updateStatus = (changes: Partial<LocationStatus>): void =>
    status.set({ ...status.get(), ...changes });

  return {
    status,
    promptAnswer,
    updates,
    prompts,
    getStatus: async () => status.get(),
    async requestForegroundAccess() {
      prompts.push('foreground');
      const isDenied = promptAnswer.get() === 'denied';
      updateStatus({ access: isDenied ? 'denied' : 'whileUsing', canPrompt: !isDenied });
    },
    async requestBackgroundAccess() {
      prompts.push('background');
      updateStatus(promptAnswer.get() === 'always' ? { access: 'always' } : { canPrompt: false });
    },
    startUpdates: async (notification) => updates.set(notification),
    stopUpdates: async () => updates.set(null),
    // These stand for a driver who fixes the setting and returns.
    openAppSettings: async () => updateStatus({ access: 'always', isPrecise: true }),
    openServiceSettings: async () => updateStatus({ isServiceEnabled: true }),
  };
}
