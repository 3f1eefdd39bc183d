import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { useSnackbar } from '@/components/ui/Snackbar';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useOpenLink } from '@/hooks/use-open-link';
import { useSave } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RATE_SOURCE_APPEARANCE } from '../components/rate-source-appearance';
import { RateFields } from '../components/RateFields';
import { getRateSource, getYearRates, IRS_RATES } from '../deduction-rates';
import { resetYearRates, selectCustomRates, setYearRates } from '../deduction-slice';
import { createRateFormSchema, formatRateInput } from '../rate-form-schema';

const IRS_RATES_URL = 'https://www.irs.gov/tax-professionals/standard-mileage-rates';

export function YearRatesScreen({ route }: StaticScreenProps<{ year: string }>): ReactNode {
  const { year } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const save = useSave();
  const openLink = useOpenLink();
  const showSnackbar = useSnackbar();
  const customRates = useAppSelector(selectCustomRates);
  const source = getRateSource(year, customRates);
  const storedRates = getYearRates(year, customRates);
  const { control, formState, handleSubmit } = useSchemaForm(
    createRateFormSchema(year, formatter),
    formatRateInput(year, storedRates, formatter),
  );
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const saveRates = handleSubmit(async (rates) => {
    if (await save(() => dispatch(setYearRates({ year, rates })))) leaveScreen();
  });

  async function restoreIrsRates(): Promise<void> {
    if (!(await save(() => dispatch(resetYearRates(year))))) return;
    leaveScreen();
    showSnackbar({
      message: t('deduction.form.restored', { year }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(setYearRates({ year, rates: storedRates })),
      },
    });
  }

  return (
    <ScrollScreen
      pinnedAction={
        <Button
          label={t(source === 'default' ? 'deduction.form.confirm' : 'common.save')}
          onPress={saveRates}
        />
      }
    >
      <ListCard>
        <ListRow
          {...RATE_SOURCE_APPEARANCE[source]}
          title={t(`deduction.sources.${source}.title`)}
          details={[t(`deduction.sources.${source}.detail`, { year })]}
        />
        {source === 'default' && (
          <LinkRow
            icon="open-outline"
            title={t('deduction.form.lookUp')}
            onPress={() => openLink(IRS_RATES_URL)}
          />
        )}
      </ListCard>
      <RateFields control={control} />
      <Footnote>{t('deduction.form.effect', { year })}</Footnote>
      {source === 'custom' && year in IRS_RATES && (
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('deduction.form.restore')}
          onPress={restoreIrsRates}
        />
      )}
    </ScrollScreen>
  );
}
