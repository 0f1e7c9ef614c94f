import type {ReactNode} from 'react';
import {useBackInterceptor} from '../../hooks/useBackInterceptor';
import {useMessages} from '../../hooks/useMessages';
import {ActionButton} from './ActionButton';
import {Dialog} from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  illustration?: ReactNode;
  /** A further choice, between the confirming button and Cancel. */
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

/** The confirming button is on the left; the buttons that open the dialog belong on the right. */
export function ConfirmDialog({
  confirmLabel,
  children,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  const {translate} = useMessages();
  useBackInterceptor(onCancel);
  return (
    <Dialog {...dialogProps}>
      <ActionButton testID="confirm" label={confirmLabel} onPress={onConfirm} />
      {children}
      <ActionButton
        testID="cancel"
        tone="lilac"
        label={translate('common.cancel')}
        onPress={onCancel}
      />
    </Dialog>
  );
}
