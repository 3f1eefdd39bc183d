import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { WORK_CATEGORIES } from '@/features/drives/drive';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

const STREETS_PATH = 'M0 20H320M0 48H320M0 76H320M40 0V96M100 0V96M160 0V96M220 0V96M280 0V96';
const ROUTE_PATH = 'M40 76H88Q100 76 100 64V60Q100 48 112 48H208Q220 48 220 36V32Q220 20 232 20H280';
const EXAMPLE_ODOMETER_DIGITS = [...'045210'];

function IllustrationCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card variant="summary" aria-hidden>
      {children}
    </Card>
  );
}

export function OdometerIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationCard>
      <Row gap="xs" style={styles.odometer}>
        {EXAMPLE_ODOMETER_DIGITS.map((digit, index) => (
          <View
            key={index}
            style={[
              styles.digit,
              { backgroundColor: index === EXAMPLE_ODOMETER_DIGITS.length - 1 ? colors.accent : colors.text },
            ]}
          >
            <AppText variant="title" color="background" allowFontScaling={false}>
              {digit}
            </AppText>
          </View>
        ))}
      </Row>
    </IllustrationCard>
  );
}

export function RouteIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationCard>
      <Svg width="100%" height={88} viewBox="0 0 320 96" fill="none">
        <Path d={STREETS_PATH} stroke={colors.summaryBorder} strokeWidth={2} />
        <Path d={ROUTE_PATH} stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
        <Circle cx={40} cy={76} r={8} fill={colors.summary} stroke={colors.accent} strokeWidth={4} />
        <Circle cx={280} cy={20} r={18} fill={colors.success} opacity={0.25} />
        <Circle cx={280} cy={20} r={9} fill={colors.success} />
      </Svg>
    </IllustrationCard>
  );
}

export function NotificationIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <IllustrationCard>
      <Card>
        <Row gap="sm">
          <Icon name="navigate" color="accent" size={16} />
          <AppText variant="label">
            {t('tracking.notification.title', { category: t('driveCategories.pickup') })}
          </AppText>
        </Row>
        <Row gap="lg" style={styles.actions}>
          {WORK_CATEGORIES.map((category) => (
            <AppText key={category} variant="control" color="accent">
              {t(`driveCategories.${category}`)}
            </AppText>
          ))}
        </Row>
      </Card>
    </IllustrationCard>
  );
}

const styles = StyleSheet.create({
  odometer: { justifyContent: 'center', paddingVertical: spacing.sm },
  digit: { width: 40, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.tile / 2 },
  actions: { flexWrap: 'wrap', rowGap: spacing.sm },
});
