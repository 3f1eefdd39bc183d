import type { Formatter } from '@/i18n/formatter';
import { useAppSelector } from '@/store/hooks';
import { selectFormatter } from '@/store/preferences-slice';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
