import { RECORD_PAGE_OPTIONS, type RecordCursor } from '@/database/record-page';
import { recordsApi, runQuery } from '@/store/records-api';
import type { DateRange } from '@/units/period';
import type { Expense } from './expense';
import {
  deleteExpense,
  getExpense,
  getExpensePage,
  restoreExpenses,
  saveExpense,
  type ExpensePage,
} from './expense-repository';

export const expenseApi = recordsApi.injectEndpoints({
  endpoints: (build) => ({
    listExpenses: build.infiniteQuery<ExpensePage, DateRange, RecordCursor | null>({
      infiniteQueryOptions: RECORD_PAGE_OPTIONS,
      queryFn: ({ queryArg, pageParam }, api) =>
        runQuery(api, ({ database }) => getExpensePage(database, queryArg, pageParam)),
      providesTags: ['Expense'],
    }),
    getExpense: build.query<Expense | null, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => getExpense(database, id)),
      providesTags: ['Expense'],
    }),
    saveExpense: build.mutation<void, Expense>({
      queryFn: (expense, api) => runQuery(api, ({ database }) => saveExpense(database, expense)),
      invalidatesTags: ['Expense'],
    }),
    deleteExpense: build.mutation<Expense, string>({
      queryFn: (id, api) => runQuery(api, ({ database }) => deleteExpense(database, id)),
      invalidatesTags: ['Expense'],
    }),
    restoreExpenses: build.mutation<void, Expense[]>({
      queryFn: (expenses, api) => runQuery(api, ({ database }) => restoreExpenses(database, expenses)),
      invalidatesTags: ['Expense'],
    }),
  }),
});

export const { useListExpensesInfiniteQuery, useGetExpenseQuery, useSaveExpenseMutation } = expenseApi;
