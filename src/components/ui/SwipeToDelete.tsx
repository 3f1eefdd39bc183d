import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

const DELETE_THRESHOLD = 110;

interface SwipeToDeleteProps {
  /** Resolves to whether the record was deleted. The row slides back if it was not. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A `GroupedList` row that a left swipe deletes. The record's own screen must also have a Delete button. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const swipeable = useRef<SwipeableMethods>(null);

  async function deleteRow(): Promise<void> {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_THRESHOLD}
      // Leaves right swipes to the back gesture.
      dragOffsetFromLeftEdge={width}
      overshootRight={false}
      onSwipeableOpen={deleteRow}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.content, { backgroundColor: colors.card }]}
      renderRightActions={() => (
        <Row gap="sm" aria-hidden style={[styles.action, { backgroundColor: colors.dangerFill }]}>
          <Icon name="trash-outline" color="danger" />
          <AppText variant="label" color="danger">
            {t('common.delete')}
          </AppText>
        </Row>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row slides across the card's padding.
  container: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  action: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
