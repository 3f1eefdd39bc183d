import type { en } from '../en';
import { backup } from './backup';
import { common } from './common';
import { dashboard } from './dashboard';
import { deduction } from './deduction';
import { drives } from './drives';
import { earnings } from './earnings';
import { expenses } from './expenses';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { profit } from './profit';
import { reader } from './reader';
import { reports } from './reports';
import { settings } from './settings';
import { subscription } from './subscription';
import { tracking } from './tracking';
import { vehicles } from './vehicles';

export const es: typeof en = {
  ...common,
  backup,
  dashboard,
  deduction,
  drives,
  earnings,
  expenses,
  offers,
  onboarding,
  profit,
  reader,
  reports,
  settings,
  subscription,
  tracking,
  vehicles,
};
