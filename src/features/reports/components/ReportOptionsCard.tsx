import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { Column } from '@/components/ui/Stack';
import { createVehicleOptions } from '@/features/vehicles/vehicle';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useFormatter } from '@/hooks/use-formatter';
import { spacing } from '@/theme/metrics';
import type { ReportFilter } from '../report-filter';

export interface ReportOptions extends Pick<ReportFilter, 'vehicleId' | 'includesPersonal'> {
  /** Writes the PDF in English while the app is in another language. */
  isEnglish: boolean;
}

interface ReportOptionsCardProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
}

export function ReportOptionsCard({ options, onChange }: ReportOptionsCardProps): ReactNode {
  const { t, language } = useFormatter();
  // Archived vehicles are listed, since a past year's drives can belong to one.
  const { data: vehicles = [] } = useListVehiclesQuery();
  return (
    <ListCard>
      <Column style={styles.picker}>
        <PickerField<string | null>
          label={t('reports.vehicle')}
          options={[{ value: null, label: t('reports.allVehicles') }, ...createVehicleOptions(vehicles)]}
          value={options.vehicleId}
          onChange={(vehicleId) => onChange({ ...options, vehicleId })}
        />
      </Column>
      <SwitchRow
        title={t('reports.includePersonal')}
        details={[t('reports.includePersonalDetail')]}
        isOn={options.includesPersonal}
        onChange={(includesPersonal) => onChange({ ...options, includesPersonal })}
      />
      {language !== 'en' && (
        <SwitchRow
          title={t('reports.inEnglish')}
          details={[t('reports.inEnglishDetail')]}
          isOn={options.isEnglish}
          onChange={(isEnglish) => onChange({ ...options, isEnglish })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: spacing.lg },
});
