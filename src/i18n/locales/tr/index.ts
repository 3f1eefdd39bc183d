import type { en } from '../en';
import { common } from './common';
import { offers } from './offers';
import { reader } from './reader';

export const tr: typeof en = { ...common, offers, reader };
