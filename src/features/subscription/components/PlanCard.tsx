import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row, SpacedRow } from '@/components/ui/Stack';
import type { Plan } from '@/services/billing';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatBillingPeriod, formatRecurrence } from '../format-plan';

/** The stores require the billed price to be more prominent than the trial. */
export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card accessible variant="summary" style={[styles.card, { borderColor: colors.primary }]}>
      <SpacedRow>
        <View style={styles.price}>
          <AppText variant="title">{plan.price}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatRecurrence(plan.period, t)}
          </AppText>
        </View>
        <View style={[styles.badge, { backgroundColor: colors.successFill, borderColor: colors.success }]}>
          <AppText variant="control" color="success" isCentered>
            {plan.trialPeriod
              ? t('subscription.plan.trial', { duration: formatBillingPeriod(plan.trialPeriod, t) })
              : t('subscription.plan.cancelAnytime')}
          </AppText>
        </View>
      </SpacedRow>
    </Card>
  );
}

export function LoadingPlanCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row style={styles.loading}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText color="secondaryText">{t('subscription.plan.loading')}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 80, justifyContent: 'center', borderWidth: 2, paddingVertical: spacing.md },
  price: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  loading: { justifyContent: 'center' },
});
