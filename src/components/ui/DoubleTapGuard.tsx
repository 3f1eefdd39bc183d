import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_WINDOW_MS = 400;

/**
 * Ignores touches just after it mounts. It wraps a control that takes another's position, where the second half
 * of a double tap would otherwise land.
 */
export function DoubleTapGuard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  // A view that React Native may flatten would re-parent its children when the style changes.
  return (
    <View collapsable={false} style={[style, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
