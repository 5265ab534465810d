import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { BottomSheet, type SheetProps } from './BottomSheet';

type ConfirmSheetProps = SheetProps & {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  requiresNetwork?: boolean;
  /** The failed request, shown above the buttons. */
  error?: unknown;
  /** The sheet stays open until the caller hides it. */
  onConfirm: () => void;
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { visible, title, message, cancelLabel = 'Not now', requiresNetwork = true } = props;
  return (
    <BottomSheet
      visible={visible}
      deferred={props.deferred}
      title={title}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={props.error} />
          <Button
            label={props.confirmLabel}
            variant={props.destructive ? 'destructive' : 'primary'}
            loading={props.loading}
            disabled={props.disabled}
            requiresNetwork={requiresNetwork}
            onPress={props.onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={props.onClose} />
        </>
      }
    >
      {message ? (
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {props.children}
    </BottomSheet>
  );
}
