import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BannerContent } from '@/components/ui/Banner';
import { useToday } from '@/hooks/use-now';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGetRecordDateRangeQuery } from '../backup-api';
import { dismissExportReminder, selectBackupState } from '../backup-slice';
import { isExportDue } from '../export-reminder';

export function useExportBanners(): BannerContent[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const backupState = useAppSelector(selectBackupState);
  const { data: recordDates } = useGetRecordDateRangeQuery(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  });
  if (!recordDates || !isExportDue(recordDates, backupState)) return [];
  return [
    {
      key: 'export',
      icon: 'download-outline',
      tone: 'accent',
      message: t('backup.reminder'),
      actionLabel: t('backup.export.title'),
      onAction: () => navigation.navigate('Backup'),
      onDismiss: () => dispatch(dismissExportReminder(today)),
    },
  ];
}
