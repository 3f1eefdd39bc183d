import { common } from './common';
import { offers } from './offers';
import { reader } from './reader';

export const en = { ...common, offers, reader };
