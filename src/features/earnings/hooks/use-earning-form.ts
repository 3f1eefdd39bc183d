import { useNavigation } from '@react-navigation/native';
import { useWatch, type Control } from 'react-hook-form';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useRevalidation } from '@/forms/use-revalidation';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useOtherMonthNotice } from '@/hooks/use-other-month-notice';
import { useSave } from '@/hooks/use-save';
import type { LocalDate } from '@/units/time';
import type { Earning } from '../earning';
import { useSaveEarningMutation } from '../earning-api';
import {
  createEarningFormSchema,
  formatEarningInput,
  getDraftDate,
  readTotalCents,
  type EarningDraft,
  type EarningInput,
} from '../earning-form-schema';
import type { EarningKey } from '../earning-repository';

interface EarningFormState {
  control: Control<EarningInput, unknown, Earning>;
  /** Null while either amount has an error. */
  totalCents: number | null;
  /** The platform and date selected so far. */
  earningKey: EarningKey;
  submitForm: () => void;
}

export function useEarningForm(draft: EarningDraft, visibleDate?: LocalDate): EarningFormState {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const save = useSave();
  const [saveEarning] = useSaveEarningMutation();
  const form = useSchemaForm(createEarningFormSchema(draft, formatter), formatEarningInput(draft, formatter));
  const [amountCents, tipsCents, platform, earnedAtMs] = useWatch({
    control: form.control,
    name: ['amountCents', 'tipsCents', 'platform', 'earnedAtMs'],
  });
  useRevalidation(form, { sourceName: 'tipsCents', targetName: 'amountCents' });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const showOtherMonthNotice = useOtherMonthNotice({
    recordType: 'earnings',
    visibleDate,
    openMonth: (date) => navigation.navigate('Earnings', { date }, { pop: true }),
  });

  return {
    control: form.control,
    totalCents: readTotalCents({ amountCents, tipsCents }, formatter),
    earningKey: { id: draft.id, platform, localDate: getDraftDate(draft, earnedAtMs) },
    submitForm: form.handleSubmit(async (earning) => {
      if (!(await save(() => saveEarning(earning).unwrap()))) return;
      leaveScreen();
      showOtherMonthNotice(earning.localDate);
    }),
  };
}
