import {View, type ViewProps} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Text} from './Text';

export function Hero({className, ...props}: ViewProps) {
  return <View className={twMerge('gap-3 rounded-3xl bg-velvet p-[18px]', className)} {...props} />;
}

/** A long figure gets smaller type, so that it is never cut. */
export function HeroFigure({caption, figure, below}: {caption?: string; figure: string; below?: string}) {
  return (
    <View>
      {caption ? (
        <Text variant="caption" colour="mist">
          {caption}
        </Text>
      ) : null}
      <Text variant="figure" colour="gold" className={figure.length > 15 ? 'text-[26px]/[40px]' : undefined}>
        {figure}
      </Text>
      {below ? (
        <Text variant="strong" colour="white" className="text-[17px]/[26px]">
          {below}
        </Text>
      ) : null}
    </View>
  );
}

export function HeroTiles({tiles}: {tiles: {caption: string; figure: string; below?: string}[]}) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {tiles.map(({caption, figure, below}) => (
        <View key={caption} className="min-w-[45%] grow rounded-2xl bg-velvet-raised px-3 py-2">
          <Text variant="caption" colour="mist">
            {caption}
          </Text>
          <Text variant="strong" colour="white" className="text-[16px]/[24px]">
            {figure}
          </Text>
          {below ? (
            <Text variant="caption" colour="mist">
              {below}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
