import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { Divider } from './Card';
import { SectionHeader } from './SectionHeader';
import { Column } from './Stack';
import { QueryStatus } from './StatusMessage';

export interface ListSection<Item> {
  key: string;
  title?: string;
  summary?: string;
  data: Item[];
}

/** The state of an RTK Query infinite query. */
interface PagedQuery {
  isSuccess: boolean;
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface GroupedListProps<Item> {
  query: PagedQuery;
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
}

/**
 * The pages to draw. The previous argument's pages stay while the next ones load, which avoids a flash, but
 * not after a failure, when they would sit under the wrong heading.
 */
export function getVisiblePages<Page>(
  query: { isError: boolean } & Partial<Record<'data' | 'currentData', { pages: Page[] }>>,
): Page[] {
  return (query.isError ? query.currentData : query.data)?.pages ?? [];
}

/** Splits sorted `items` into runs with the same key. */
export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): ListSection<Item>[] {
  const sections: ListSection<Item>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, data: [item] });
  }
  return sections;
}

/** A virtualized, paged list that draws each section as one card. */
export function GroupedList<Item extends { id: string }>({
  query,
  sections,
  renderRow,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.border };
  const isEmpty = query.isSuccess && sections.length === 0;
  const isPending = query.isError || (!query.isSuccess && sections.length === 0);

  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column gap="sm">{header}</Column>}
      ListFooterComponent={isPending ? <QueryStatus query={query} /> : null}
      ListFooterComponentStyle={isPending && styles.status}
      ListEmptyComponent={isEmpty ? emptyState : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      renderSectionHeader={({ section: { title, summary } }) => (
        <View style={styles.sectionHeader}>{title && <SectionHeader title={title} summary={summary} />}</View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            surface,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  status: { flexGrow: 1 },
  sectionHeader: { paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.sm,
  },
});
