import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { GroupedList, groupItems } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { QueryStatus, StatusMessage } from '@/components/ui/StatusMessage';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useToday } from '@/hooks/use-now';
import { LogEntryRow } from '../components/LogEntryRow';
import { VehicleSummaryCard } from '../components/VehicleSummaryCard';
import { useListOdometerLogInfiniteQuery } from '../odometer-api';
import { useGetVehicleQuery } from '../vehicle-api';

export function VehicleDetailScreen({ route }: StaticScreenProps<{ vehicleId: string }>): ReactNode {
  const { vehicleId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const [includesDrives, setIncludesDrives] = useState(true);
  const vehicleQuery = useGetVehicleQuery(vehicleId);
  const logQuery = useListOdometerLogInfiniteQuery({ vehicleId, includesDrives });
  const sections = groupItems(logQuery.data?.pages.flat() ?? [], () => vehicleId);
  useLeaveWhenDeleted(vehicleQuery.data);
  if (!vehicleQuery.data) return <QueryStatus query={vehicleQuery} />;

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <GroupedList
        query={logQuery}
        sections={sections}
        renderRow={(entry) => <LogEntryRow vehicleId={vehicleId} entry={entry} today={today} />}
        header={
          <>
            <VehicleSummaryCard vehicle={vehicleQuery.data} />
            <SectionHeader title={t('vehicles.log.title')} />
            {(!includesDrives || sections.length > 0) && (
              <ChipGroup
                label={t('vehicles.log.title')}
                options={[
                  { value: true, label: t('common.all') },
                  { value: false, label: t('vehicles.log.manualOnly') },
                ]}
                value={includesDrives}
                onChange={setIncludesDrives}
              />
            )}
          </>
        }
        emptyState={
          <StatusMessage
            icon="speedometer-outline"
            title={t('vehicles.log.emptyTitle')}
            message={t('vehicles.log.emptyMessage')}
          />
        }
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
