import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  message: string;
  role?: 'alert';
}

/** A tinted message with no action. A message with an action is a `Banner`. */
export function Notice({ icon, tone, title, message, role }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title ?? message);
  return (
    <Row accessible role={role} style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} size={22} />
      <View style={styles.text}>
        {title && (
          <AppText variant="control" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
});
