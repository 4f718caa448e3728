import { fileNameOf } from '@/domain/fileName';
import { tableOf } from '@/domain/table';
import { createTimeSlicer } from '@/utils/timeSlices';
import { readChosenRows, type ShareRequest } from './chosenRows';
import { findGroundCoveredM2 } from './groundCovered';
import { shareFile } from './shareFile';

export async function shareTable(request: ShareRequest): Promise<void> {
  const { account, units, signal } = request;
  const { name, outermostIds, measurements } = await readChosenRows(request);
  const coveredM2 = await findGroundCoveredM2(account, outermostIds, signal);
  await shareFile({
    name: fileNameOf(name, 'csv'),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    async compose(append) {
      const pause = createTimeSlicer(signal);
      for (const piece of tableOf(measurements, units, coveredM2)) {
        append(piece);
        await pause();
      }
    },
  });
}
