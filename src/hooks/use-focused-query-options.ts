import { useIsFocused } from '@react-navigation/native';

/**
 * Query options for a costly query. Tabs stay mounted, so without them a hidden tab would read the database
 * again on every GPS batch. `data` keeps its last value while the query is skipped.
 */
export function useFocusedQueryOptions(): { skip: boolean } {
  return { skip: !useIsFocused() };
}
