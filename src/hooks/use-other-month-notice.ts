import dayjs from 'dayjs';
import { useSnackbar } from '@/components/ui/Snackbar';
import { formatMonth } from '@/i18n/format-record';
import type { LocalDate } from '@/units/time';
import { useFormatter } from './use-formatter';

interface OtherMonthNoticeOptions {
  recordType: 'earnings' | 'expenses';
  /** A date in the month that the previous screen shows. Defaults to today. */
  visibleDate?: LocalDate;
  openMonth: (date: LocalDate) => void;
}

/** Returns a function that names and links to a saved record's month, unless that month is the visible one. */
export function useOtherMonthNotice({
  recordType,
  visibleDate,
  openMonth,
}: OtherMonthNoticeOptions): (savedDate: LocalDate) => void {
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const { t } = formatter;

  return (savedDate) => {
    if (dayjs(visibleDate).isSame(savedDate, 'month')) return;
    showSnackbar({
      message: t(`${recordType}.savedToMonth`, { month: formatMonth(savedDate, formatter) }),
      action: { label: t(`${recordType}.viewMonth`), onPress: () => openMonth(savedDate) },
    });
  };
}
