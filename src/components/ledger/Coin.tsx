import type {Asset} from '@ayar/core/ledger/assets';
import {COIN_MARKS, COINS} from '@ayar/core/palette';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Text} from '@/components/ui';
import {useFigures} from '@/i18n/formats';

/** An asset's badge. It is `named` to screen readers only where no text beside it names the asset. */
export function Coin({asset, small, named}: {asset: Asset; small?: boolean; named?: boolean}) {
  const figures = useFigures();
  return (
    <View
      role="img"
      aria-label={figures.asset(asset)}
      accessible={named}
      aria-hidden={!named}
      className={twMerge('items-center justify-center rounded-full', small ? 'h-7 w-7' : 'h-[38px] w-[38px]')}
      style={{backgroundColor: COINS[asset]}}>
      <Text
        variant="label"
        colour="coal"
        maxFontSizeMultiplier={1}
        className={twMerge('pt-0.5 font-bold', small && 'text-[10.5px]/[16px]')}>
        {COIN_MARKS[asset]}
      </Text>
    </View>
  );
}
