import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup, DisclosureChip } from '@/components/ui/ChipGroup';
import { createVehicleOptions, type Vehicle } from '@/features/vehicles/vehicle';
import { spacing } from '@/theme/metrics';
import type { DriveMode } from '../drive';
import type { DriveFilter } from '../drive-list';

interface DriveFiltersProps {
  vehicles: Vehicle[];
  filter: DriveFilter;
  onChange: (filter: DriveFilter) => void;
}

export function DriveFilters({ vehicles, filter, onChange }: DriveFiltersProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function selectVehicle(vehicleId: string | null): void {
    onChange({ ...filter, vehicleId });
    setIsOpen(false);
  }

  return (
    <>
      <View style={styles.chips}>
        <ChipGroup<DriveMode | null>
          label={t('drives.filter.mode')}
          options={[
            { value: null, label: t('common.all') },
            { value: 'work', label: t('modes.work') },
            { value: 'personal', label: t('modes.personal') },
          ]}
          value={filter.mode}
          onChange={(mode) => onChange({ ...filter, mode })}
        />
        <DisclosureChip
          label={vehicles.find(({ id }) => id === filter.vehicleId)?.name ?? t('drives.filter.vehicleChip')}
          isActive={filter.vehicleId !== null}
          isOpen={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <Card style={styles.menu}>
          <ChipGroup<string | null>
            label={t('drives.filter.vehicle')}
            options={[
              { value: null, label: t('drives.filter.allVehicles') },
              ...createVehicleOptions(vehicles),
            ]}
            value={filter.vehicleId}
            onChange={selectVehicle}
          />
          <Button
            variant="text"
            label={t('drives.filter.manageVehicles')}
            onPress={() => navigation.navigate('Vehicles')}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  menu: { paddingVertical: spacing.xs, gap: 0 },
});
