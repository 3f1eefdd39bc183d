import type { Storage } from 'redux-persist';
import type { Database } from '@/database/database';
import type { Dialogs } from './dialogs';
import type { Haptics } from './haptics';
import type { OfferReader } from './offer-reader';

/** Everything that the app needs from the device. The entry point hands in real or fake implementations. */
export interface Services {
  database: Database;
  stateStorage: Storage;
  /** Null on iOS, where an app cannot read another app's screen. */
  offerReader: OfferReader | null;
  dialogs: Dialogs;
  haptics: Haptics;
  createId(): string;
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): (string | null)[];
}
