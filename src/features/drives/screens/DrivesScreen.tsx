import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { getVisiblePages, GroupedList } from '@/components/ui/GroupedList';
import { TabScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useTabQueryOptions } from '@/hooks/use-tab-query-options';
import { DriveFilters } from '../components/DriveFilters';
import { DriveRow } from '../components/DriveRow';
import { useListDrivesInfiniteQuery } from '../drive-api';
import type { DriveFilter } from '../drive-list';
import { useDriveSections } from '../hooks/use-drive-sections';

const NO_FILTER: DriveFilter = { mode: null, vehicleId: null };

export function DrivesScreen({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useListVehiclesQuery().data ?? [];
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  // The chosen vehicle may have been deleted since.
  const filter = {
    ...chosenFilter,
    vehicleId: vehicles.find(({ id }) => id === chosenFilter.vehicleId)?.id ?? null,
  };
  const isFiltered = filter.mode !== null || filter.vehicleId !== null;
  const query = useListDrivesInfiniteQuery(filter, useTabQueryOptions());
  const sections = useDriveSections(getVisiblePages(query));

  function openDriveForm(): void {
    // A filter could hide the new drive, which would look like a failed save.
    setFilter(NO_FILTER);
    navigation.navigate('DriveForm');
  }

  return (
    <TabScreen
      title={t('tabs.drives')}
      actions={
        <>
          <IconButton
            icon="document-text-outline"
            label={t('reports.title')}
            onPress={() => navigation.navigate('Reports')}
          />
          <IconButton icon="add" variant="primary" label={t('drives.add')} onPress={openDriveForm} />
        </>
      }
    >
      <GroupedList
        query={query}
        sections={sections}
        renderRow={(drive) => <DriveRow drive={drive} />}
        header={
          <>
            {header}
            {(isFiltered || sections.length > 0) && (
              <DriveFilters vehicles={vehicles} filter={filter} onChange={setFilter} />
            )}
          </>
        }
        emptyState={
          isFiltered ? (
            <StatusMessage icon="filter-outline" title={t('drives.empty.filteredTitle')}>
              <Button
                variant="secondary"
                label={t('drives.empty.showAll')}
                onPress={() => setFilter(NO_FILTER)}
              />
            </StatusMessage>
          ) : (
            <StatusMessage
              icon="car-outline"
              title={t('drives.empty.title')}
              message={t('drives.empty.message')}
            >
              <Button variant="secondary" label={t('drives.empty.addManually')} onPress={openDriveForm} />
            </StatusMessage>
          )
        }
      />
    </TabScreen>
  );
}
