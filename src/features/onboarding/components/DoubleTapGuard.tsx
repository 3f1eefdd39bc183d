import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Ignores touches just after it mounts. Every step has its buttons in the same position, so the second half
 * of a double tap would otherwise answer the next step.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  // A view that React Native may flatten would re-parent its children when the style changes.
  return (
    <View collapsable={false} style={[styles.container, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocking: { pointerEvents: 'none' },
});
