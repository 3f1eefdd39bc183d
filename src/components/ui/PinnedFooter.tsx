import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

/** Follows a `ScrollScreen` that is taller than the phone, and keeps its main action in view above the keyboard. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, surface, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
