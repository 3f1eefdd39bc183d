import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { radius, typography } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import type { Rate } from '../evaluate-offer';
import type { RateText } from '../format-offer';

const TRACK_HEIGHT = 8;
const MARKER_HEIGHT = 16;

/** The threshold is the middle of the track, so a rate of twice the threshold fills it. */
function getFillPercent({ cents, thresholdCents }: Rate): number {
  return cents >= 2 * thresholdCents ? 100 : (50 * cents) / thresholdCents;
}

export function RateMeter({ rate, text }: { rate: Rate | null; text: RateText }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="sm" accessible>
      <AppText variant="title">
        {text.amount}
        <AppText variant="caption" color="secondaryText" style={styles.unit}>
          {text.unit}
        </AppText>
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        {rate && (
          <View
            style={[
              styles.track,
              {
                width: `${getFillPercent(rate)}%`,
                backgroundColor: rate.isMet ? colors.success : colors.danger,
              },
            ]}
          />
        )}
        <View style={[styles.marker, { backgroundColor: colors.text }]} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('offers.result.target', { amount: text.threshold })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Android applies a nested text's line height to the whole line.
  unit: { lineHeight: typography.title.lineHeight, letterSpacing: 0 },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  marker: {
    position: 'absolute',
    left: '50%',
    top: (TRACK_HEIGHT - MARKER_HEIGHT) / 2,
    width: 2,
    height: MARKER_HEIGHT,
    marginLeft: -1,
    borderRadius: 1,
  },
});
