import { selectCustomRates } from '@/features/deduction/deduction-slice';
import { createFormatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/languages';
import { rejectAfterTimeout } from '@/services/reject-after-timeout';
import { selectFormatter } from '@/store/preferences-slice';
import type { AppThunk } from '@/store/types';
import { getLocalDate, MS_PER_MINUTE } from '@/units/time';
import { PAPER_POINTS } from './document/page-layout';
import { renderReport } from './document/render-report';
import { createReportFileName } from './format-report';
import { loadReport } from './load-report';
import type { ReportFilter } from './report-filter';

/** expo-print has no timeout, and never settles if its web view stops responding. */
const PRINT_TIMEOUT_MS = 3 * MS_PER_MINUTE;

export type ReportProgress =
  { step: 'loading' } | { step: 'printing'; pageCount: number } | { step: 'sharing' };

interface ShareReportOptions {
  filter: ReportFilter;
  language: Language;
  /** Aborting discards the PDF, and the share sheet stays closed. */
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

/** Creates the PDF and opens the share sheet. */
export function shareReport({
  filter,
  language,
  signal,
  onProgress,
}: ShareReportOptions): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { database, pdf, sharing }) => {
    onProgress({ step: 'loading' });
    // Loading blocks the JavaScript thread, so the progress has to render first.
    await new Promise((resolve) => setTimeout(resolve));
    const formatter = createFormatter(language, 'mi');
    const customRates = selectCustomRates(getState());
    const report = loadReport(database, { filter, customRates, createdDate: getLocalDate(Date.now()) });
    const { html, pageCount } = renderReport(report, formatter);

    onProgress({ step: 'printing', pageCount });
    const request = {
      html,
      fileName: createReportFileName(report, formatter),
      pageWidthPoints: PAPER_POINTS.width,
      pageHeightPoints: PAPER_POINTS.height,
    };
    const timeoutError = new Error(`Printing exceeded timeoutMs ${PRINT_TIMEOUT_MS}`);
    const uri = await rejectAfterTimeout(pdf.printToFile(request, signal), PRINT_TIMEOUT_MS, timeoutError);
    if (uri === null) return;

    onProgress({ step: 'sharing' });
    await sharing.shareFile(uri, 'application/pdf', selectFormatter(getState()).t('reports.title'));
  };
}
