import type { ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { RECORD_TAGS, recordsApi } from '@/store/records-api';
import { insertSampleHistory, type HistorySize } from '../samples/sample-history';
import { ControlGroup } from './controls';
import { resetPreview } from './create-preview-services';

const PREVIEW_HISTORY_SIZE: HistorySize = {
  dayCount: 60,
  offerCount: 900,
  driveCount: 360,
  earningCount: 420,
  expenseCount: 40,
};

export function DataControls({ runtime }: { runtime: Runtime }): ReactNode {
  function loadSampleHistory(): void {
    void runtime.runTask((dispatch, _getState, { database }) => {
      insertSampleHistory(database, PREVIEW_HISTORY_SIZE, Date.now());
      dispatch(recordsApi.util.invalidateTags([...RECORD_TAGS]));
    });
  }

  /** Every write fails until the preview is reloaded. */
  function fillDisk(): void {
    runtime.services.database.getAllSync('PRAGMA query_only = ON', []);
  }

  return (
    <ControlGroup title="Data">
      <button onClick={loadSampleHistory}>Load sample history</button>
      <button onClick={() => runtime.runTask((dispatch) => dispatch(completeOnboarding()))}>
        Skip onboarding
      </button>
      <button onClick={fillDisk}>Fill the disk</button>
      <button onClick={resetPreview}>Reset to a fresh install</button>
    </ControlGroup>
  );
}
