import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next action, usually a button. */
  children?: ReactNode;
}

/** A centered message in place of content, as for an empty list. */
export function StatusMessage({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  const { colors } = useTheme();
  const fill = colors[`${tone}Fill`];
  return (
    <Column gap="lg" style={styles.container}>
      <View style={[styles.ring, { borderColor: fill }]}>
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Icon name={icon} color={tone} size={32} />
        </View>
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children && <View style={styles.action}>{children}</View>}
    </Column>
  );
}

interface QueryStatusProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for a query's data: a spinner while it loads, and a retry if it failed. */
export function QueryStatus({ query }: QueryStatusProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.accent}
        style={styles.container}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('errors.loadFailed')}
      message={t('errors.dataIsSafe')}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={query.refetch} />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  ring: { padding: spacing.sm, borderWidth: 2, borderRadius: radius.pill },
  disc: { padding: spacing.lg, borderRadius: radius.pill },
  text: { maxWidth: 320 },
  action: { minWidth: 208 },
});
