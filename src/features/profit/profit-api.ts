import { recordsApi, runQuery } from '@/store/records-api';
import type { DateRange, PeriodUnit } from '@/units/period';
import {
  getPeriodTotals,
  listPlatformEarnings,
  type PeriodTotals,
  type PlatformEarnings,
} from './profit-repository';
import { getProfitSeries, type ProfitInterval } from './profit-series';

export interface Period {
  unit: PeriodUnit;
  range: DateRange;
}

export interface ProfitOverview {
  /** The period that was read, so that labels match the figures while another period loads. */
  period: Period;
  totals: PeriodTotals;
  series: ProfitInterval[];
  platforms: PlatformEarnings[];
}

export const profitApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    getPeriodTotals: build.query<PeriodTotals, DateRange>({
      queryFn: (range, api) => runQuery(api, ({ database }) => getPeriodTotals(database, range)),
      providesTags: ['Earning', 'Expense', 'Drive'],
    }),
    getProfitOverview: build.query<ProfitOverview, Period>({
      queryFn: (period, api) =>
        runQuery(api, ({ database }) => ({
          period,
          totals: getPeriodTotals(database, period.range),
          series: getProfitSeries(database, period.unit, period.range),
          platforms: listPlatformEarnings(database, period.range),
        })),
      providesTags: ['Earning', 'Expense', 'Drive'],
    }),
  }),
});

export const { useGetPeriodTotalsQuery, useGetProfitOverviewQuery } = profitApi;
