import type { ReactNode } from 'react';
import type { Runtime } from '@/app/runtime';
import { completeOnboarding } from '@/features/onboarding/onboarding-slice';
import { RECORD_TAGS, recordsApi } from '@/store/records-api';
import { insertSampleHistory, type HistorySize } from '../samples/sample-history';
import { ControlGroup, SelectControl } from './controls';
import { resetPreview } from './create-preview-services';
import { activeFault, FAULTS } from './faults';
import { useObservable } from './use-observable';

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

  return (
    <ControlGroup title="Data">
      <button onClick={loadSampleHistory}>Load sample history</button>
      <button onClick={() => runtime.runTask((dispatch) => dispatch(completeOnboarding()))}>
        Skip onboarding
      </button>

      <button onClick={resetPreview}>Reset to a fresh install</button>
      <SelectControl
        label="Fault"
        options={FAULTS}
        value={useObservable(activeFault)}
        onChange={activeFault.set}
      />
    </ControlGroup>
  );
}
