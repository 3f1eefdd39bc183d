import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import type { OverlayContent } from '@/services/offer-reader';
import { overlayColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { VERDICT_APPEARANCE } from './verdict-appearance';

function OverlayRate({ amount, unit }: { amount: string; unit: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.rate}>
      <AppText variant="title" style={styles.primaryText}>
        {amount}
      </AppText>
      <AppText style={styles.secondaryText}>{unit}</AppText>
    </Row>
  );
}

/** A picture of the overlay, for explaining it. The Android layer draws the real one. */
export function OverlayCard({ content }: { content: OverlayContent }): ReactNode {
  const verdictColor = overlayColors[content.verdict];
  return (
    <View
      accessible
      role="img"
      aria-label={content.accessibilityLabel}
      style={[styles.card, { borderColor: verdictColor }]}
    >
      <Row gap="sm" style={[styles.section, { backgroundColor: verdictColor }]}>
        <Ionicons
          name={VERDICT_APPEARANCE[content.verdict].icon}
          size={24}
          color={overlayColors.background}
        />
        <AppText variant="metric" style={[styles.headerText, styles.title]}>
          {content.title}
        </AppText>
        <AppText variant="metric" style={styles.headerText}>
          {content.payout}
        </AppText>
      </Row>
      <View style={styles.section}>
        <View style={styles.line}>
          <OverlayRate amount={content.distanceRate} unit={content.distanceRateUnit} />
          <OverlayRate amount={content.hourlyRate} unit={content.hourlyRateUnit} />
        </View>
        <View style={styles.line}>
          <AppText variant="caption" style={styles.secondaryText}>
            {content.summary}
          </AppText>
          <AppText variant="caption" style={styles.secondaryText}>
            {content.afterCosts}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: overlayColors.background,
    borderRadius: radius.card,
    borderWidth: 2,
    overflow: 'hidden',
  },
  section: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  rate: { alignItems: 'baseline' },
  title: { flex: 1 },
  headerText: { color: overlayColors.background },
  primaryText: { color: overlayColors.text },
  secondaryText: { color: overlayColors.secondaryText },
});
