import type { ReactNode } from 'react';
import type { FakeDialogs } from '../fakes/fake-dialogs';
import { useObservable } from './use-observable';

export function FakeDialog({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const dialog = useObservable(dialogs.openDialog);
  return (
    dialog && (
      <div className="scrim">
        <div className="dialog" role="alertdialog" aria-label={dialog.title}>
          <h2>{dialog.title}</h2>
          <p>{dialog.message}</p>
          <button onClick={() => dialog.answer(false)}>{dialog.cancelLabel}</button>
          <button
            className={dialog.isDestructive ? 'destructive' : undefined}
            onClick={() => dialog.answer(true)}
          >
            {dialog.confirmLabel}
          </button>
        </div>
      </div>
    )
  );
}
