import type {Receipt} from '@ayar/core/api/records';
import {type Decimal, isNegative, isZero} from '@ayar/core/ledger/decimal';
import type {ReceiptType} from '@ayar/core/ledger/lines';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Repeat from 'lucide-react-native/icons/repeat';

import {Badge, type Glyph, IconTile} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import type {Tone} from '@/theme/colours';

export const TYPE_LOOKS: Record<ReceiptType, {glyph: Glyph; tone: Tone}> = {
  bring: {glyph: ArrowDownToLine, tone: 'in'},
  take: {glyph: ArrowUpFromLine, tone: 'out'},
  convert: {glyph: Repeat, tone: 'primary'},
  transfer: {glyph: ArrowLeftRight, tone: 'transfer'},
};

export const TypeTile = ({type}: {type: ReceiptType}) => <IconTile {...TYPE_LOOKS[type]} />;

export function StatusBadge({status}: Pick<Receipt, 'status'>) {
  return (
    <Badge label={useCommonWords()(status)} tone={status === 'active' ? 'in' : status === 'void' ? 'out' : 'primary'} />
  );
}

export const toneOfAmount = (amount: Decimal): Tone => (isZero(amount) ? 'muted' : isNegative(amount) ? 'out' : 'in');
