import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { Column } from './Stack';

/** Follows a screen's scroll view or list, and keeps its main action in view above the keyboard. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, surface, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, borderTopWidth: 1 },
  content: { ...CONTENT_COLUMN, paddingHorizontal: spacing.lg },
});
