import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/SectionHeader';
import { useServices } from '@/services/services-context';

const BENEFIT_ICONS = {
  overlay: 'flash-outline',
  reports: 'document-text-outline',
  sharing: 'share-outline',
} as const satisfies Record<string, IconName>;

type Benefit = keyof typeof BENEFIT_ICONS;

/** What premium adds on this phone. iOS has no overlay, and Android's comes with its limits. */
export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  const hasOverlay = useServices().offerReader !== null;
  const benefits: Benefit[] = hasOverlay ? ['overlay', 'reports'] : ['reports', 'sharing'];
  return (
    <>
      <ListCard>
        {benefits.map((benefit) => (
          <ListRow
            key={benefit}
            icon={BENEFIT_ICONS[benefit]}
            title={t(`subscription.benefits.${benefit}.title`)}
            details={[t(`subscription.benefits.${benefit}.detail`)]}
            accessory={<Icon name="checkmark-circle" color="success" size={22} />}
          />
        ))}
      </ListCard>
      {hasOverlay && <Footnote>{t('reader.limits')}</Footnote>}
    </>
  );
}
