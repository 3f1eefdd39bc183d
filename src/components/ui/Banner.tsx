import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Something that needs the driver's attention, with the one action that resolves it. */
export interface BannerContent {
  key: string;
  icon: IconName;
  tone: Tone;
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss?: () => void;
}

export function Banner({ content }: { content: BannerContent }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone, message, actionLabel, onAction, onDismiss } = content;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Touchable onPress={() => onAction()} style={styles.action}>
        <Icon name={icon} color={tone} size={22} />
        <View style={styles.text}>
          <AppText variant="caption">{message}</AppText>
          <AppText variant="control" color={tone}>
            {actionLabel}
          </AppText>
        </View>
        {!onDismiss && <Icon name="chevron-forward" color={tone} size={18} />}
      </Touchable>
      {onDismiss && (
        <IconButton icon="close" variant="text" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
