import { ADDRESS_TABLES } from './version-1/address-tables';
import { BACKUP_TABLES } from './version-1/backup-tables';
import { MILEAGE_TABLES } from './version-1/mileage-tables';
import { MONEY_TABLES } from './version-1/money-tables';
import { OFFER_TABLES } from './version-1/offer-tables';
import { TRACKING_TABLES } from './version-1/tracking-tables';

/** `PRAGMA user_version` is the count of applied entries. Append to this list; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  [OFFER_TABLES, MONEY_TABLES, MILEAGE_TABLES, TRACKING_TABLES, ADDRESS_TABLES, BACKUP_TABLES].join(''),
];
