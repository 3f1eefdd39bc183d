import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

const BADGE_SIZE = 28;

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column>
      {steps.map((step, index) => (
        <Row key={step} accessible>
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <AppText variant="control" color="onPrimary">
              {index + 1}
            </AppText>
          </View>
          <AppText>{step}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
