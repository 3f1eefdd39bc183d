export interface EarlyAccessFlag {}
