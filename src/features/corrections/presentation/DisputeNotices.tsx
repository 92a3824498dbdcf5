import {isMetal} from '@ayar/core/ledger/assets';
import {isZero} from '@ayar/core/ledger/decimal';
import {StackActions, useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';

import {Notice} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {NO_FIGURE, useFigures} from '@/i18n/formats';

import {useDisputes} from '../data/disputes';
import {useWords} from '../words';

/** Says which of a client's receipts have a request waiting, and what approval would do. */
export function DisputeNotices({clientId}: {clientId: string}) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const navigation = useNavigation();
  return useDisputes().items.map(({receiptId, receiptNumber, shifts}) => {
    const own = shifts.filter(shift => shift.clientId === clientId);
    const named = own
      .filter(({amount}) => !isZero(amount))
      .map(
        ({asset, amount}) => figures.signed(asset, amount) + (isMetal(asset) ? ` ${figures.assetShort(asset)}` : ''),
      );
    return (
      own.length > 0 && (
        <Notice
          key={receiptId}
          icon={Hourglass}
          message={words('dispute', {number: receiptNumber, shifts: named.join(common('listSeparator')) || NO_FIGURE})}
          onPress={() => navigation.dispatch(StackActions.push('Receipt', {id: receiptId}))}
        />
      )
    );
  });
}
