import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Language } from '@/i18n/languages';
import { useAppDispatch } from '@/store/hooks';
import type { ReportFilter } from '../report-filter';
import { shareReport, type ReportProgress } from '../share-report';

export interface ReportSharing {
  /** Null while idle. */
  progress: ReportProgress | null;
  /** The filter of the last report, if it failed. */
  failedFilter: ReportFilter | null;
  startSharing: (filter: ReportFilter, language: Language) => Promise<void>;
}

/** Runs one report at a time. Leaving the screen cancels it, so that no share sheet opens over another screen. */
export function useShareReport(): ReportSharing {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const [failedFilter, setFailedFilter] = useState<ReportFilter | null>(null);
  const activeController = useRef<AbortController | null>(null);
  useFocusEffect(useCallback(() => () => activeController.current?.abort(), []));

  async function startSharing(filter: ReportFilter, language: Language): Promise<void> {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setFailedFilter(null);
    try {
      await dispatch(shareReport({ filter, language, signal: controller.signal, onProgress: setProgress }));
    } catch {
      // A PDF that finishes after the timeout is discarded.
      controller.abort();
      setFailedFilter(filter);
    } finally {
      activeController.current = null;
      setProgress(null);
    }
  }

  return { progress, failedFilter, startSharing };
}
