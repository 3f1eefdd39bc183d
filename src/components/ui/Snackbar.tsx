import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/services/services-context';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ENTRY_DURATION_MS = 180;
const VISIBLE_DURATION_MS = 5000;
const ACTION_VISIBLE_DURATION_MS = 8000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_CLEARANCE = 80;

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
  /** What `action` applies to, so that the next message with the same key can add to it. */
  batch?: { key: string; items: unknown[] };
}

type ShowSnackbar = (
  content: SnackbarContent | ((visibleContent: SnackbarContent | null) => SnackbarContent | null),
) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

function Snackbar({ content, onHide }: { content: SnackbarContent; onHide: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const { message, action } = content;

  useEffect(() => {
    // The keyboard would cover the snackbar.
    Keyboard.dismiss();
    screenReader.announce(content.message);
    const timer = setTimeout(onHide, content.action ? ACTION_VISIBLE_DURATION_MS : VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onHide, screenReader]);

  return (
    <Animated.View
      entering={FadeInDown.duration(ENTRY_DURATION_MS)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
    >
      <View style={[styles.snackbar, { backgroundColor: colors.text }]}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <AppText variant="label" color="background">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const hideSnackbar = useCallback(() => setContent(null), []);
  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && <Snackbar content={content} onHide={hideSnackbar} />}
    </SnackbarContext>
  );
}

/** Returns a function that shows a short message, replacing the one on screen. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar was called outside SnackbarProvider');
  return showSnackbar;
}

const styles = StyleSheet.create({
  container: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
