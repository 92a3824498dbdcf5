import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {PropsWithChildren} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {useExplain} from '@/api/call';
import {useCommonWords} from '@/i18n/common';
import {useOnline} from '@/store/connection';
import {useColours} from '@/theme/colours';

import {Button} from './Button';
import {Card} from './Card';
import {type Glyph, Icon} from './Icon';
import {Text} from './Text';

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<{icon: Glyph; title: string; hint?: string}>) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-tint">
        <Icon glyph={icon} colour="primary" size={30} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint ? (
        <Text colour="muted" align="center">
          {hint}
        </Text>
      ) : null}
      {children && <View className="mt-3 min-w-52 gap-2">{children}</View>}
    </View>
  );
}

export function Spinner() {
  return <ActivityIndicator aria-label={useCommonWords()('loading')} color={useColours().primary} className="p-3" />;
}

export function Skeleton() {
  return (
    <View className="gap-3">
      {[1, 0.7, 0.4].map(opacity => (
        <Card key={opacity} className="flex-row items-center" style={{opacity}}>
          <View className="h-11 w-11 rounded-full bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
        </Card>
      ))}
      <Spinner />
    </View>
  );
}

export interface Loadable {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands where a query's data will be: loading, not kept for offline use, or failed. */
export function Awaiting({query}: {query: Loadable}) {
  const common = useCommonWords();
  const explain = useExplain();
  if (!useOnline()) return <EmptyState icon={CloudOff} title={common('notKept')} hint={common('notKeptHint')} />;
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState icon={CircleAlert} title={common('couldNotLoad')} hint={explain(query.error)}>
      <Button variant="secondary" title={common('retry')} busy={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
