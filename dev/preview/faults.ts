import { createElement } from 'react';
import type { Database } from '@/database/database';
import type { DateTimeInputProps } from '@/services/date-time-input';
import type { FakeServices } from '../fakes/create-fake-services';
import { createObservable } from '../fakes/observable';
import { persistObservable } from './persist-observable';

/** `migration` and `settingsRead` apply at the next start, and `rendering` to a form with a date. */
export const FAULTS = ['none', 'fullDisk', 'listRead', 'migration', 'settingsRead', 'rendering'] as const;
type Fault = (typeof FAULTS)[number];

export const activeFault = persistObservable('fault', createObservable<Fault>('none'));

/** Logs `error` as an error, which fails a browser test, unless a fault was asked for. */
export function logFailure(error: unknown): void {
  console[activeFault.get() === 'none' ? 'error' : 'info'](error);
}

/** Returns `operation`, made to throw while `fault` is active. */
function wrapWithFault<Arguments extends unknown[], Result>(
  fault: Fault,
  operation: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  return (...parameters) => {
    if (activeFault.get() === fault) throw new Error(`Fault ${fault} is active`);
    return operation(...parameters);
  };
}

export function injectFaults(services: FakeServices): FakeServices {
  const { database, stateStorage, DateTimeInput } = services;
  const readSetting = wrapWithFault('settingsRead', stateStorage.getItem);
  return {
    ...services,
    database: {
      ...database,
      runSync: wrapWithFault('fullDisk', database.runSync),
      getAllSync: wrapWithFault('listRead', database.getAllSync) as Database['getAllSync'],
      execSync: wrapWithFault('migration', database.execSync),
    },
    stateStorage: { ...stateStorage, getItem: async (key: string) => readSetting(key) },
    DateTimeInput: wrapWithFault('rendering', (props: DateTimeInputProps) =>
      createElement(DateTimeInput, props),
    ),
  };
}
