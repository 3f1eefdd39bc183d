import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRevalidation } from '@/forms/use-revalidation';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useToday } from '@/hooks/use-now';
import type { DateRange } from '@/units/period';
import { getLocalDate, type LocalDate } from '@/units/time';
import { getPresetRange, type RangePreset } from '../report-filter';

const INITIAL_PRESET: RangePreset = 'thisYear';

export type RangeChoice = RangePreset | 'custom';

/** The date fields hold epoch milliseconds. */
type RangeInput = Record<keyof DateRange, number>;

export interface ReportRange {
  choice: RangeChoice;
  setChoice: (choice: RangeChoice) => void;
  control: Control<RangeInput, unknown, DateRange>;
  /** Null while the custom dates are invalid. */
  range: DateRange | null;
}

function createRangeSchema(t: TFunction, today: LocalDate): z.ZodType<DateRange, RangeInput> {
  const dateSchema = z
    .number()
    .transform(getLocalDate)
    .refine((date) => date <= today, t('reports.range.future'));
  return z
    .object({ firstDate: dateSchema, lastDate: dateSchema })
    .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
      path: ['lastDate'],
      error: t('reports.range.reversed'),
    });
}

function convertToInput({ firstDate, lastDate }: DateRange): RangeInput {
  return { firstDate: dayjs(firstDate).valueOf(), lastDate: dayjs(lastDate).valueOf() };
}

/** A preset or custom dates. The custom dates start as those of the preset before. */
export function useReportRange(): ReportRange {
  const { t } = useTranslation();
  const today = useToday();
  const [choice, setChoice] = useState<RangeChoice>(INITIAL_PRESET);
  const schema = createRangeSchema(t, today);
  const form = useSchemaForm(schema, convertToInput(getPresetRange(INITIAL_PRESET, today)));
  const { control, reset } = form;
  const input = useWatch({ control });
  useRevalidation(form, { sourceName: 'firstDate', targetName: 'lastDate' });

  return {
    choice,
    control,
    range: choice === 'custom' ? (schema.safeParse(input).data ?? null) : getPresetRange(choice, today),
    setChoice(nextChoice) {
      if (nextChoice !== 'custom') reset(convertToInput(getPresetRange(nextChoice, today)));
      setChoice(nextChoice);
    },
  };
}
