export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to false if the driver cancels or dismisses the dialog. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
