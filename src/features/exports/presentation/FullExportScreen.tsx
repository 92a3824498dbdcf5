import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';

import {Button, EmptyState, Failure, Notice, Screen, WriteButton} from '@/components/ui';
import {usePrices} from '@/features/prices/data/prices';
import {useFigures} from '@/i18n/formats';
import {useServices} from '@/services';
import type {LocalFile} from '@/services/documents';

import {downloadEverything} from '../data/fullExport';
import {useWords} from '../words';

export function FullExportScreen() {
  const words = useWords();
  const figures = useFigures();
  const {files, shareSheet} = useServices();
  const {date} = usePrices();
  const [bytes, setBytes] = useState(0);
  const share = useMutation({mutationFn: (file: LocalFile) => shareSheet.share(file)});
  const download = useMutation({mutationFn: () => downloadEverything(files, date, setBytes)});
  const file = download.data;
  const done = share.data === 'shared';

  function start() {
    setBytes(0);
    share.reset();
    download.mutate(undefined, {onSuccess: whole => whole && share.mutate(whole)});
  }

  const footer = (
    <>
      {download.isPending && (
        <Notice icon={Download} message={words('downloading', {megabytes: figures.number((bytes / 1e6).toFixed(1))})} />
      )}
      {download.isSuccess && !file && <Notice tone="out" message={words('broken')} />}
      {file && done && <Notice tone="in" icon={Check} message={words('done', {name: figures.ltr(file.name)})} />}
      {file && !done ? (
        <>
          <Notice message={words('unshared')} />
          <Failure error={share.error} />
          <Button icon={Share2} title={words('shareAgain')} busy={share.isPending} onPress={() => share.mutate(file)} />
        </>
      ) : (
        <WriteButton
          icon={Download}
          title={words('start')}
          write={{busy: download.isPending, error: download.error}}
          onPress={start}
        />
      )}
    </>
  );
  return (
    <Screen title={words('full')} footer={footer}>
      <EmptyState icon={DatabaseBackup} title={words('fullTitle')} hint={words('fullHint')} />
    </Screen>
  );
}
