import {useIsFocused} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import {useCallback, useRef, useState} from 'react';
import {View} from 'react-native';

import {Button, Card, EmptyState} from '@/components/ui';
import {usePermission} from '@/hooks/usePermission';
import {useCommonWords} from '@/i18n/common';
import {useServices} from '@/services';

import {useWords} from '../words';

const SAME_CODE_MS = 3_000;

export function Viewfinder({onCode}: {onCode(text: string): void}) {
  const words = useWords();
  const common = useCommonWords();
  const {Scanner} = useServices();
  const focused = useIsFocused();
  const camera = usePermission('camera', {askAtOnce: true});
  const [missing, setMissing] = useState(false);
  const onUnavailable = useCallback(() => setMissing(true), []);
  const last = useRef({text: '', at: 0});

  function onceEach(text: string) {
    if (text === last.current.text && Date.now() - last.current.at < SAME_CODE_MS) return;
    last.current = {text, at: Date.now()};
    onCode(text);
  }

  if (missing || camera.state === 'unavailable') {
    return (
      <Card>
        <EmptyState icon={CameraOff} title={words('noCamera')} hint={words('noCameraHint')} />
      </Card>
    );
  }
  if (camera.state && camera.state !== 'granted') {
    return (
      <Card className="py-0">
        <EmptyState icon={CameraOff} title={words('denied')} hint={words('deniedHint')}>
          <Button variant="secondary" title={common('openSettings')} onPress={camera.openSettings} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <View className="min-h-40 flex-1 overflow-hidden rounded-3xl bg-velvet">
      {camera.state && focused && <Scanner onCode={onceEach} onUnavailable={onUnavailable} />}
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="aspect-square h-3/5 max-h-56 rounded-3xl border-[3px] border-gold" />
      </View>
    </View>
  );
}
