import {LIGHT} from '@ayar/core/palette';
import {type Day, dayToDate, shiftDay} from '@ayar/core/text/calendar';
import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {Text} from '@/components/ui';
import {useDates} from '@/i18n/formats';

interface AreaChartProps {
  label: string;
  /** Oldest first. */
  points: {date: Day; value: string}[];
  /** A balance holds its value until it next moves, and is measured from zero. A price is joined point to point. */
  kind: 'balance' | 'price';
}

const HEIGHT = 60;
const INSET = 4;

/** A figure over time, for a hero card. Time runs left to right in every language, as the digits do. */
export function AreaChart({label, points, kind}: AreaChartProps) {
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first.date === last.date) return null;

  const values = points.map(point => Number(point.value));
  const high = Math.max(...values);
  const low = kind === 'balance' ? 0 : Math.min(...values) - (high - Math.min(...values) || 1) * 0.15;
  const time = (date: Day) => dayToDate(date).getTime() - dayToDate(first.date).getTime();
  const end = kind === 'balance' ? shiftDay(last.date, 1) : last.date;
  const x = (date: Day) => (time(date) / time(end)) * (width - INSET);
  const y = (value: string) => HEIGHT - INSET - ((Number(value) - low) / (high - low || 1)) * (HEIGHT - 2 * INSET);
  const line = `M0 ${y(first.value)}${points.map(({date, value}) => (kind === 'balance' ? `H${x(date)}V${y(value)}` : `L${x(date)} ${y(value)}`)).join('')}H${x(end)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{direction: 'ltr'}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H0Z`} fill={LIGHT.gold} fillOpacity={0.16} />
        <Path d={line} stroke={LIGHT.gold} strokeWidth={2} strokeLinejoin="round" fill="none" />
        <Circle cx={x(end)} cy={y(last.value)} r={3.5} fill={LIGHT.gold} />
      </Svg>
      <View className="flex-row justify-between pt-1">
        <Text variant="caption" colour="mist">
          {dates.day(first.date)}
        </Text>
        <Text variant="caption" colour="mist">
          {dates.day(last.date)}
        </Text>
      </View>
    </View>
  );
}
