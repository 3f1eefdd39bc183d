import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';
import { createObservable, type Observable } from './observable';

export interface OpenDialog extends ConfirmationRequest {
  answer(isConfirmed: boolean): void;
}

export interface FakeDialogs extends Dialogs {
  openDialog: Observable<OpenDialog | null>;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialog = createObservable<OpenDialog | null>(null);
  return {
    openDialog,
    confirm: (request) =>
      new Promise((resolve) => {
        openDialog.set({
          ...request,
          answer(isConfirmed) {
            openDialog.set(null);
            resolve(isConfirmed);
          },
        });
      }),
  };
}
