import { quoted, TOP_LEVEL } from '@/domain/library/wording';
import type { Units } from '@/domain/units';
import { read } from '@/services/storage/database';
import { readFiledMeasurements } from '@/services/storage/library/measurements';
import { readOutermost } from '@/services/storage/library/tree';
import { Refusal } from '@/utils/refusal';

export interface ShareRequest {
  account: string;
  /** Library rows of any kind. */
  ids: string[];
  units: Units;
  /** Calls off a file that is still being made. */
  signal?: AbortSignal;
}

/** The measurements in the chosen rows, each once. `level` counts the folders that lie above all of those rows. */
export const readChosenRows = ({ account, ids }: ShareRequest) =>
  read(async (sql) => {
    const rows = await readOutermost(sql, account, ids);
    const outermostIds = rows.map(({ id }) => id);
    const only = rows.length === 1 ? rows[0] : undefined;
    const measurements = await readFiledMeasurements(sql, account, outermostIds);
    if (measurements.length === 0)
      throw new Refusal(`${only ? quoted(only.name) : 'The selection'} holds no measurements to share.`);

    const above = rows[0]!.path.filter(({ id }, level) => rows.every(({ path }) => path[level]?.id === id));
    return { name: (only ?? above.at(-1))?.name ?? TOP_LEVEL, level: above.length, outermostIds, measurements };
  });
