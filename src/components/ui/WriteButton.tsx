import type {Refusal} from '@ayar/core/refusal';
import {View} from 'react-native';

import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';

import {Button, type ButtonProps} from './Button';
import {Failure} from './Notice';
import {Text} from './Text';

interface WriteButtonProps extends Omit<ButtonProps, 'busy' | 'disabled'> {
  write?: {busy: boolean; error: unknown};
  /** What the rules already say against it. It shows as a failure, and disables the button. */
  refusal?: Refusal;
  /** Disables the button, and says why. */
  blockedBy?: string | false;
}

/** A button that needs the server: it shows the wait and the failure, and says so when it cannot be used. */
export function WriteButton({write, refusal, blockedBy, ...button}: WriteButtonProps) {
  const common = useCommonWords();
  const reason = useOnline() ? blockedBy : common('needsConnection');
  return (
    <View className="gap-2">
      <Failure error={refusal ?? write?.error} />
      {reason ? (
        <Text variant="caption" align="center">
          {reason}
        </Text>
      ) : null}
      <Button {...button} busy={write?.busy} disabled={Boolean(reason || refusal)} />
    </View>
  );
}
