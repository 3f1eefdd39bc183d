import { useNavigation } from '@react-navigation/native';
import { useWatch, type Control } from 'react-hook-form';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/store/hooks';
import type { OfferTerms, OfferValues } from '../offer';
import { useSaveManualOfferMutation } from '../offer-api';
import { createOfferFormSchema, readOfferInput, type OfferInput } from '../offer-form-schemas';
import { selectCriteria } from '../offer-settings-slice';
import { useVerdictFeedback } from './use-verdict-feedback';

const EMPTY_INPUT: OfferInput = { payoutCents: '', miles: '', minutes: '' };

interface OfferCheck {
  control: Control<OfferInput, unknown, OfferValues>;
  /** Null until the driver types something. */
  terms: OfferTerms | null;
  focusField: (name: keyof OfferInput) => void;
  clearForm: () => void;
  saveOffer: () => void;
}

export function useOfferCheck(): OfferCheck {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const criteria = useAppSelector(selectCriteria);
  const save = useSave();
  const [saveManualOffer] = useSaveManualOfferMutation();
  const { control, handleSubmit, reset, setFocus } = useSchemaForm(
    createOfferFormSchema(formatter),
    EMPTY_INPUT,
  );
  const input = { ...EMPTY_INPUT, ...useWatch({ control }) };
  const terms = { ...readOfferInput(input, formatter), ...criteria, isAddOn: false, isTimeEstimated: false };
  useVerdictFeedback(terms);

  return {
    control,
    terms: Object.values(input).some(Boolean) ? terms : null,
    focusField: setFocus,
    clearForm() {
      reset(EMPTY_INPUT, { keepFieldsRef: true });
      setFocus('payoutCents');
    },
    saveOffer: handleSubmit(async (offerValues) => {
      if (await save(() => saveManualOffer({ values: offerValues, criteria }).unwrap())) navigation.goBack();
    }),
  };
}
