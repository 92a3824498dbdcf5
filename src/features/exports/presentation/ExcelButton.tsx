import type {Language} from '@ayar/core/text/language';
import {useMutation} from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useRef, useState} from 'react';

import {Button, Failure, IconButton, Sheet, Spinner, Text} from '@/components/ui';
import {useCommonWords} from '@/i18n/common';
import {useFigures} from '@/i18n/formats';
import {useServices} from '@/services';
import {useCan} from '@/store/session';

import type {SheetData} from '../domain/cells';
import {useWords} from '../words';

const MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface ExcelJob {
  fileName: string;
  compose(language: Language, onProgress: (rows: number) => void): SheetData[] | Promise<SheetData[]>;
}

/** Building blocks the thread, so the progress must be drawn first. */
const drawn = () => new Promise<void>(resolve => setTimeout(resolve, 50));

/** Builds a workbook and offers it in the share sheet. Render `sheet`, which shows the progress; closing it cancels. */
export function useExcel({fileName, compose}: ExcelJob) {
  const words = useWords();
  const common = useCommonWords();
  const figures = useFigures();
  const {files, shareSheet} = useServices();
  const [progress, setProgress] = useState<{stage: 'reading' | 'building'; rows: number}>({stage: 'reading', rows: 0});
  const runs = useRef(0);

  const job = useMutation({
    async mutationFn() {
      const run = ++runs.current;
      function report(stage: typeof progress.stage, rows: number) {
        if (run !== runs.current) throw new Error('Cancelled');
        setProgress({stage, rows});
      }
      report('reading', 0);
      await drawn();
      const sheets = await compose(figures.language, rows => report('reading', rows));
      report('building', sheets[0]?.rows.length ?? 0);
      const [{workbookOf}] = await Promise.all([import('../domain/workbook'), drawn()]);
      const file = await files.write(
        {name: `${fileName}.xlsx`, mimeType: MIME_TYPE},
        workbookOf(sheets, figures.language),
      );
      if (run === runs.current) await shareSheet.share(file);
    },
  });

  function close() {
    runs.current += 1;
    job.reset();
  }

  const sheet = (job.isPending || job.isError) && (
    <Sheet
      title={words('toExcel')}
      onClose={close}
      footer={job.isError && <Button title={common('retry')} onPress={job.mutate} />}>
      <Failure error={job.error} />
      {job.isPending && <Spinner />}
      {job.isPending && (
        <Text align="center" aria-live="polite">
          {words(progress.stage, {rows: figures.count(progress.rows)})}
        </Text>
      )}
    </Sheet>
  );
  return {start: () => job.mutate(), sheet};
}

export function ExcelButton({compact, ...job}: ExcelJob & {compact?: boolean}) {
  const words = useWords();
  const {start, sheet} = useExcel(job);
  if (!useCan('readReports')) return null;
  return (
    <>
      {compact ? (
        <IconButton icon={FileSpreadsheet} label={words('toExcel')} onPress={start} />
      ) : (
        <Button pill variant="secondary" icon={FileSpreadsheet} title={words('toExcel')} onPress={start} />
      )}
      {sheet}
    </>
  );
}
