import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import {LinkRow} from '@/components/ui';
import {useDirectory} from '@/features/clients/data/clients';
import {useExcel} from '@/features/exports/presentation/ExcelButton';
import {usePrices} from '@/features/prices/data/prices';
import {useAccount} from '@/store/session';

import {clientSheets} from '../domain/clientSheets';
import {useWords} from '../words';

export function ClientsExport() {
  const words = useWords();
  const {shop} = useAccount();
  const {date, latest} = usePrices();
  const {directory, sync} = useDirectory();
  const {start, sheet} = useExcel({
    fileName: `clients-${date}`,
    async compose(language) {
      await sync();
      return clientSheets(
        directory.sorted().map(({client}) => client),
        {shop, prices: latest},
        language,
      );
    },
  });
  return (
    <>
      <LinkRow
        icon={FileSpreadsheet}
        title={words('clientsToExcel')}
        caption={words('clientsToExcelHint')}
        onPress={start}
      />
      {sheet}
    </>
  );
}
