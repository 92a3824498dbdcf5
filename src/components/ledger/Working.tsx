import type {Step} from '@ayar/core/ledger/working';
import {Fragment} from 'react';

import {Card, Divider, Text} from '@/components/ui';
import {useFigures} from '@/i18n/formats';

/** Sums, step by step, for a client to check on a calculator. */
export function Working({title, sums}: {title: string; sums: Step[][]}) {
  const figures = useFigures();
  return (
    <Card className="gap-1.5">
      <Text variant="label">{title}</Text>
      {sums.map((steps, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {steps.map((step, place) => (
            <Text key={place} variant="caption" className="text-[13px]/[20px]">
              {figures.step(step)}
            </Text>
          ))}
        </Fragment>
      ))}
    </Card>
  );
}
