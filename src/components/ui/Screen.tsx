import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** Room under a focused field for its error and the form's button. */
const KEYBOARD_CLEARANCE = 96;

interface ScrollScreenProps {
  children: ReactNode;
  /** Actions at the bottom of the screen, or after the content if that is taller. */
  footer?: ReactNode;
}

/** The body of a screen under a stack header. It scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({ children, footer }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </KeyboardAwareScrollView>
  );
}

interface TabScreenProps {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's large title above its own list or scroll view. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tab, { paddingTop: insets.top }]}>
      <Row gap="sm" style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  /** The content container of a screen's scroll view. */
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  tab: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
