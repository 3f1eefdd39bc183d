import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import type { NoticeKind } from '../hooks/use-billing-actions';

type Appearance = { icon: IconName; tone: Tone };

const FAILURE_APPEARANCE: Appearance = { icon: 'alert-circle-outline', tone: 'danger' };
const APPEARANCES: Partial<Record<NoticeKind, Appearance>> = {
  pending: { icon: 'time-outline', tone: 'warning' },
  suspended: { icon: 'pause-circle-outline', tone: 'warning' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
  nothingToRestore: { icon: 'information-circle-outline', tone: 'neutral' },
  restoreIncomplete: { icon: 'information-circle-outline', tone: 'neutral' },
};

export function BillingNotice({ kind }: { kind: NoticeKind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[kind] ?? FAILURE_APPEARANCE;
  const message = t(`subscription.notices.${kind}`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row accessible role="alert" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} size={22} />
      <AppText variant="caption">{message}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
