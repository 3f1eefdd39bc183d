import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Columns } from '@/components/ui/Stack';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { useLargeText } from '@/theme/use-large-text';
import { COMPLETE_VERDICTS } from '../offer';
import { VERDICT_APPEARANCE } from './verdict-appearance';

/** How many targets each verdict meets. */
export function VerdictLegend(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <Columns gap="sm">
      {COMPLETE_VERDICTS.map((verdict) => {
        const { icon, tone } = VERDICT_APPEARANCE[verdict];
        return (
          <View
            key={verdict}
            accessible
            style={[
              styles.entry,
              isLargeText && styles.stackedEntry,
              { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] },
            ]}
          >
            <Icon name={icon} color={tone} size={28} />
            <AppText variant="label" color={tone} isCentered>
              {t(`offers.verdicts.${verdict}`)}
            </AppText>
            <AppText variant="caption" isCentered>
              {t(`offers.settings.legend.${verdict}`)}
            </AppText>
          </View>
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
    borderRadius: radius.card,
    borderWidth: 1,
  },
  stackedEntry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
