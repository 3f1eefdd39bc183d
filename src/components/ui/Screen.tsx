import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { PinnedFooter } from './PinnedFooter';
import { Column, Row } from './Stack';

/** Room under a focused field for its error and the pinned action. */
const KEYBOARD_CLEARANCE = 136;

/** A larger tab title would not fit beside two buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ScrollScreenProps {
  children: ReactNode;
  /** The screen's main action, which stays in view. */
  pinnedAction?: ReactNode;
  /** Actions that the driver should reach only after reading the content. */
  footer?: ReactNode;
}

/** The body of a screen under a stack header. It scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({ children, pinnedAction, footer }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (pinnedAction ? 0 : insets.bottom);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, { paddingBottom }]}
      >
        {children}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAwareScrollView>
      {pinnedAction && <PinnedFooter>{pinnedAction}</PinnedFooter>}
    </>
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
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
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
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  tab: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
