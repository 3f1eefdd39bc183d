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

/** Returns `operation`, made to throw while `fault` is active. */
function failDuring<Parameters extends unknown[], Result>(
  fault: Fault,
  operation: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  return (...parameters) => {
    if (activeFault.get() === fault) throw new Error(`Fault ${fault} is active`);
    return operation(...parameters);
  };
}

export function injectFaults(services: FakeServices): FakeServices {
  const { database, stateStorage, DateTimeInput } = services;
  const readSetting = failDuring('settingsRead', stateStorage.getItem);
  return {
    ...services,
    database: {
      ...database,
      runSync: failDuring('fullDisk', database.runSync),
      getAllSync: failDuring('listRead', database.getAllSync) as Database['getAllSync'],
      execSync: failDuring('migration', database.execSync),
    },
    stateStorage: { ...stateStorage, getItem: async (key: string) => readSetting(key) },
    DateTimeInput: failDuring('rendering', (props: DateTimeInputProps) =>
      createElement(DateTimeInput, props),
    ),
  };
}
