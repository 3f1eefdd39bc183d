import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Columns } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';
import { useLargeText } from '@/theme/use-large-text';
import { COMPLETE_VERDICTS } from '../offer';
import { VERDICT_APPEARANCE } from './verdict-appearance';

/** How many targets each verdict meets. */
export function VerdictLegend(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Columns gap="sm">
      {COMPLETE_VERDICTS.map((verdict) => {
        const { icon, tone } = VERDICT_APPEARANCE[verdict];
        return (
          <Card
            tone={tone}
            key={verdict}
            accessible
            style={[styles.entry, isLargeText && styles.stackedEntry]}
          >
            <Icon name={icon} color={tone} size={28} />
            <AppText variant="label" color={tone} isCentered>
              {t(`offers.verdicts.${verdict}`)}
            </AppText>
            <AppText variant="caption" isCentered>
              {t(`offers.settings.legend.${verdict}`)}
            </AppText>
          </Card>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    gap: 0,
  },
  stackedEntry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
