import { useNavigationState, useRoute } from '@react-navigation/native';

/**
 * Options that skip a tab's paged query while another tab is selected. Unlike `useFocusedQueryOptions`, they
 * keep it subscribed under a pushed screen: an invalidation drops an unsubscribed query's pages, and with them
 * the scroll position.
 */
export function useTabQueryOptions(): { skip: boolean } {
  const { key } = useRoute();
  return { skip: useNavigationState((state) => state.routes[state.index]?.key !== key) };
}
