import type { Services } from '@/services/services';
import { createObservable } from '../fakes/observable';
import { persistObservable } from './persist-observable';

export const operatingSystem = persistObservable(
  'operatingSystem',
  createObservable<Services['operatingSystem']>('android'),
);
export const fontScale = persistObservable('fontScale', createObservable(1));
export const screenWidth = persistObservable('screenWidth', createObservable(390));
