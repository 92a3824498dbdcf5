import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {useExplain} from '@/api/call';
import {useSpoken} from '@/hooks/useSpoken';
import {type Tone, TONES} from '@/theme/colours';

import {type Glyph, Icon} from './Icon';
import {Chevron} from './Row';
import {Text} from './Text';
import {Touch} from './Touch';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  onPress?(): void;
}

export function Notice({
  message,
  tone = 'primary',
  icon = tone === 'out' ? CircleAlert : Info,
  onPress,
  children,
}: PropsWithChildren<NoticeProps>) {
  useSpoken(tone === 'out' ? message : undefined);
  const box = twMerge('justify-center gap-2 rounded-2xl px-3.5 py-2.5', TONES[tone]);
  const content = (
    <>
      <View className="flex-row items-center gap-2.5">
        <Icon glyph={icon} colour={tone} />
        <Text variant="label" colour={tone} className="flex-1 font-medium">
          {message}
        </Text>
        {onPress && <Chevron colour={tone} />}
      </View>
      {children}
    </>
  );
  if (onPress)
    return (
      <Touch onPress={() => onPress()} className={box}>
        {content}
      </Touch>
    );
  return (
    <View role={tone === 'out' ? 'alert' : undefined} aria-live="polite" className={box}>
      {content}
    </View>
  );
}

/** Says why something failed, if it did. */
export function Failure({error}: {error: unknown}) {
  const explain = useExplain();
  return error ? <Notice tone="out" message={explain(error)} /> : null;
}
