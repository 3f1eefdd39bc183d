import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { IncompleteDriveFilter } from '@/features/reports/report-repository';
import { IncompleteDrivesScreen } from '@/features/reports/screens/IncompleteDrivesScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import type { RootStack } from '../routes';

export type ReportParamList = {
  Reports: undefined;
  IncompleteDrives: IncompleteDriveFilter;
};

export function renderReportScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: t('reports.title') }} />
      <Stack.Screen
        name="IncompleteDrives"
        component={IncompleteDrivesScreen}
        options={({ route }) => ({ title: t(`reports.missing.${route.params.missingField}.title`) })}
      />
    </>
  );
}
