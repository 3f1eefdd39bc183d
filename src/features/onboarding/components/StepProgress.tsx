import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.accent : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: 32, height: spacing.xs, borderRadius: radius.pill },
});
