import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenLink } from '@/hooks/use-open-link';
import type { BillingLinks } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

export function ManageButton(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().billing;
  const openLink = useOpenLink();
  return (
    <Button
      icon="open-outline"
      label={t('subscription.links.managementUrl')}
      onPress={() => openLink(links.managementUrl)}
    />
  );
}

/** A row of small links. One whose URL this build lacks is left out. */
export function StoreLinks({ names }: { names: (keyof BillingLinks)[] }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().billing;
  const openLink = useOpenLink();
  return (
    <View style={styles.row}>
      {names.map((name) => {
        const url = links[name];
        return url === null ? null : (
          <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.link}>
            <AppText variant="caption" color="accent">
              {t(`subscription.links.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
