export function useTrackingLifecycle(): void {}
