import type { BillingLinks } from '../../billing';

export interface StoreConfig extends Omit<BillingLinks, 'managementUrl'> {
  productId: string;
}
