import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ValueRow } from '@/components/ui/ListRow';
import { Columns, Row } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { evaluateOffer } from '../evaluate-offer';
import { formatDistanceRate, formatHourlyRate, formatVerdictReason } from '../format-offer';
import type { OfferTerms } from '../offer';
import { RateMeter } from './RateMeter';
import { VERDICT_APPEARANCE } from './verdict-appearance';

export function OfferResultCard({ terms }: { terms: OfferTerms }): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { t, formatMoney, unitsPerMile } = formatter;
  const evaluation = evaluateOffer(terms, terms);
  const { verdict, perMile, perHour, afterCostsCents, requiredPayoutCents } = evaluation;
  const { icon, tone } = VERDICT_APPEARANCE[verdict];
  const distanceRate = formatDistanceRate(perMile, terms, formatter);
  const carCost = formatMoney(terms.carCostPerMileCents / unitsPerMile, [2, 3]) + distanceRate.unit;

  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors[tone] }]}>
      <Row accessible style={[styles.section, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon name={icon} color={tone} size={40} />
        <View style={styles.verdict}>
          <AppText variant="title" color={tone}>
            {t(`offers.verdicts.${verdict}`)}
          </AppText>
          <AppText>{formatVerdictReason(evaluation, terms, formatter)}</AppText>
        </View>
      </Row>
      <View style={styles.section}>
        <Columns gap="lg">
          <RateMeter rate={perMile} text={distanceRate} />
          <RateMeter rate={perHour} text={formatHourlyRate(perHour, terms, formatter)} />
        </Columns>
      </View>
      {afterCostsCents !== null && (
        <View style={styles.figure}>
          <Divider />
          <ValueRow label={t('offers.result.afterCosts', { carCost })} value={formatMoney(afterCostsCents)} />
        </View>
      )}
      {requiredPayoutCents !== null && (
        <View style={styles.figure}>
          <Divider />
          <ValueRow label={t('offers.result.requiredPayout')} value={formatMoney(requiredPayoutCents)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 2, overflow: 'hidden' },
  section: { padding: spacing.lg },
  verdict: { flex: 1 },
  figure: { paddingHorizontal: spacing.lg },
});
