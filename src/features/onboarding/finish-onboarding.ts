import { resumeTracking } from '@/features/tracking/tracking-commands';
import type { AppThunk } from '@/store/types';
import { completeOnboarding } from './onboarding-slice';

/** Opens the Dashboard, and resumes the tracking that Delete all data stopped. */
export function finishOnboarding(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(completeOnboarding());
    return dispatch(resumeTracking());
  };
}
