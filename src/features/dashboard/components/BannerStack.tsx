import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerContent } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';

/** Shows the most urgent banner, and the rest on request, so that they leave room for the controls. */
export function BannerStack({ banners }: { banners: BannerContent[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (banners.length === 0) return null;
  return (
    <Column gap={isExpanded ? 'sm' : 'xs'}>
      {(isExpanded ? banners : banners.slice(0, 1)).map((banner) => (
        <Banner key={banner.key} content={banner} />
      ))}
      {banners.length > 1 && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? t('dashboard.showFewer') : t('dashboard.showMore', { count: banners.length - 1 })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
