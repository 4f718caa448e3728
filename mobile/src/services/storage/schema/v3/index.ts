import type { Sql } from '../../sql';
import { areaBands } from './areaBands';

const PARTS: ((sql: Sql) => Promise<void>)[] = [areaBands];

export async function version3(sql: Sql): Promise<void> {
  for (const part of PARTS) await part(sql);
}
