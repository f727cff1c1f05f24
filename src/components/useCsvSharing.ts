import { createExportFileName } from '@/domain/export/createExportFileName';
import { useServices } from '@/services/ServicesContext';

import { useTask } from './useTask';

interface CsvSharing {
  /** `nameParts` form the file name. A failure offers Retry, which calls `buildCsv` again. */
  shareCsv: (nameParts: string[], buildCsv: () => Promise<string>) => void;
  isSharing: boolean;
}

export function useCsvSharing(): CsvSharing {
  const { sharing } = useServices();
  const { runTask, isRunning } = useTask();

  function shareCsv(nameParts: string[], buildCsv: () => Promise<string>): void {
    runTask(async () => {
      const fileName = createExportFileName(nameParts, 'csv');
      await sharing.shareFile({ fileName, mimeType: 'text/csv', contents: await buildCsv() });
    }, 'The file was not exported.');
  }

  return { shareCsv, isSharing: isRunning };
}
