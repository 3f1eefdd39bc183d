import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupedList, groupItems } from '@/components/ui/GroupedList';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { DriveRow } from '@/features/drives/components/DriveRow';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { MISSING_FIELD_ICONS } from '../components/missing-field-icons';
import { useListIncompleteDrivesInfiniteQuery } from '../report-api';
import type { IncompleteDriveFilter } from '../report-repository';

export function IncompleteDrivesScreen({ route }: { route: { params: IncompleteDriveFilter } }): ReactNode {
  const { missingField } = route.params;
  const { t, formatDay } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const query = useListIncompleteDrivesInfiniteQuery(route.params);
  const sections = groupItems(query.data?.pages.flat() ?? [], (drive) => drive.localDate).map((section) => ({
    ...section,
    title: formatDay(section.key, today),
  }));

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <GroupedList
        query={query}
        sections={sections}
        renderRow={(drive) => <DriveRow drive={drive} screen="DriveForm" />}
        header={
          sections.length > 0 && (
            <Card variant="summary">
              <Row>
                <IconTile name={MISSING_FIELD_ICONS[missingField]} />
                <AppText>{t(`reports.missing.${missingField}.hint`)}</AppText>
              </Row>
            </Card>
          )
        }
        emptyState={
          <StatusMessage
            icon="checkmark-circle-outline"
            tone="success"
            title={t('reports.missing.doneTitle')}
            message={t(`reports.missing.${missingField}.done`)}
          >
            <Button label={t('reports.missing.back')} onPress={navigation.goBack} />
          </StatusMessage>
        }
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
