import type {PropsWithChildren} from 'react';

import {useCommonWords} from '@/i18n/common';

import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {WriteButton} from './WriteButton';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
  /** Given when confirming writes to the server. */
  write?: {busy: boolean; error: unknown};
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancel,
  danger,
  write,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const common = useCommonWords();
  const action = {title: confirm, variant: danger ? 'danger' : 'primary', onPress: onConfirm} as const;
  const footer = (
    <>
      {write ? <WriteButton {...action} write={write} /> : <Button {...action} />}
      <Button variant="ghost" title={cancel ?? common('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}

export function DiscardSheet({message, ...props}: Pick<ConfirmSheetProps, 'message' | 'onConfirm' | 'onClose'>) {
  const common = useCommonWords();
  return (
    <ConfirmSheet
      danger
      title={common('discardTitle')}
      message={message ?? common('discardHint')}
      confirm={common('discard')}
      cancel={common('keepEditing')}
      {...props}
    />
  );
}
