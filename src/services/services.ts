import type { Storage } from 'redux-persist';
import type { Database } from '@/database/database';
import type { ThemePreference } from '@/store/preferences-slice';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DateTimeInput } from './date-time-input';
import type { Dialogs } from './dialogs';
import type { EarlyAccessFlag } from './early-access-flag';
import type { Files } from './files';
import type { Geocoder } from './geocoder';
import type { Haptics } from './haptics';
import type { LocationService } from './location';
import type { Notifications } from './notifications';
import type { OfferReader } from './offer-reader';
import type { PdfPrinter } from './pdf';
import type { ScreenReader } from './screen-reader';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device. The entry point hands in real or fake implementations. */
export interface Services {
  operatingSystem: 'android' | 'ios';
  database: Database;
  stateStorage: Storage;
  /** Null on iOS, where an app cannot read another app's screen. */
  offerReader: OfferReader | null;
  location: LocationService;
  notifications: Notifications;
  /** Null in a build with no lookup URL. */
  geocoder: Geocoder | null;
  connectivity: Connectivity;
  billing: Billing;
  earlyAccessFlag: EarlyAccessFlag;
  pdf: PdfPrinter;
  files: Files;
  sharing: Sharing;
  DateTimeInput: DateTimeInput;
  dialogs: Dialogs;
  haptics: Haptics;
  screenReader: ScreenReader;
  crashReporter: CrashReporter;
  /** Makes the system's own dialogs, pickers and keyboard match the app's theme. */
  setSystemTheme(preference: ThemePreference): void;
  createId(): string;
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): (string | null)[];
}
