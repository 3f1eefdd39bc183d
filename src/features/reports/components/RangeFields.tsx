import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Columns } from '@/components/ui/Stack';
import type { RangeChoice, ReportRange } from '../hooks/use-report-range';
import { RANGE_PRESETS } from '../report-filter';

const RANGE_CHOICES: RangeChoice[] = [...RANGE_PRESETS, 'custom'];

export function RangeFields({ choice, setChoice, control }: Omit<ReportRange, 'range'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('reports.range.label')}
        options={RANGE_CHOICES.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <Card>
          <Columns gap="sm">
            {(['firstDate', 'lastDate'] as const).map((name) => (
              <DateTimeField
                key={name}
                control={control}
                name={name}
                label={t(`reports.range.${name}`)}
                modes={['date']}
              />
            ))}
          </Columns>
        </Card>
      )}
    </>
  );
}
