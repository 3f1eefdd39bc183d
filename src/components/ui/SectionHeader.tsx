import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { SpacedRow } from './Stack';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  summary?: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, summary, link }: SectionHeaderProps): ReactNode {
  return (
    <SpacedRow style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {summary && (
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
      )}
      {link && (
        <Touchable onPress={() => link.onPress()} hitSlop={spacing.lg}>
          <AppText variant="control" color="accent">
            {link.label}
          </AppText>
        </Touchable>
      )}
    </SpacedRow>
  );
}

/** Small print under a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: { flexShrink: 0, maxWidth: '100%' },
  footnote: { paddingHorizontal: spacing.xs, flexShrink: 0 },
});
