export function useAddressLookups(): void {}
