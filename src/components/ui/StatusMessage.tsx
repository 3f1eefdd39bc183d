import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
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
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps): ReactNode {
  return (
    <Column style={styles.container}>
      <IconTile name={icon} tone={tone} size={56} />
      <Column gap="xs">
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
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
});
