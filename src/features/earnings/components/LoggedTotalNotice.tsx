import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { useGetLoggedTotalQuery } from '../earning-api';
import type { EarningKey } from '../earning-repository';

/** Shows what else is logged for a platform and day, so that a daily total is not added on top of its trips. */
export function LoggedTotalNotice({ earningKey }: { earningKey: EarningKey }): ReactNode {
  const { colors } = useTheme();
  const { t, formatDay, formatMoney } = useFormatter();
  const today = useToday();
  const { data: logged, isError } = useGetLoggedTotalQuery(earningKey);
  if (isError || !logged?.earningCount) return null;

  return (
    <Row
      accessible
      accessibilityLiveRegion="polite"
      style={[styles.notice, { backgroundColor: colors.warningFill }]}
    >
      <Icon name="layers-outline" color="warning" size={22} />
      <View style={styles.text}>
        <AppText variant="control" color="warning">
          {t('earnings.form.logged', { amount: formatMoney(logged.totalCents), count: logged.earningCount })}
        </AppText>
        <AppText variant="caption">
          {t('earnings.form.loggedHint', {
            platform: t(`platforms.${earningKey.platform}`),
            day: formatDay(earningKey.localDate, today),
          })}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
});
