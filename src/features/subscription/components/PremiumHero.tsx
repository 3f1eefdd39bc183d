import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { darkColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

/** The paths of assets/mark.svg. */
function AppMark(): ReactNode {
  return (
    <Svg width={30} height={24} viewBox="176 244 680 516" aria-hidden>
      <G fill="none" strokeWidth={104} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M232 400 372 704 496 462" stroke={darkColors.onPrimary} />
        <Path d="M496 462 620 704 800 300" stroke={darkColors.success} />
      </G>
    </Svg>
  );
}

/** Like the app icon, it has the same colors in both themes. */
export function PremiumHero({ headline, message }: { headline: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={[darkColors.primary, darkColors.summary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1.2 }}
      style={styles.hero}
    >
      <Row gap="sm">
        <AppMark />
        <AppText role="heading" variant="label" color="onPrimary">
          {t('subscription.productName')}
        </AppText>
      </Row>
      <Column gap="xs">
        <AppText variant="title" color="onPrimary" isCentered style={styles.headline}>
          {headline}
        </AppText>
        <AppText color="onPrimary" isCentered>
          {message}
        </AppText>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  headline: { maxWidth: 300, alignSelf: 'center' },
});
