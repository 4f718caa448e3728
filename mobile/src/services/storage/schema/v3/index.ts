import type { Sql } from '../../sql';
import { areaBands } from './areaBands';
import { origins } from './origins';

const PARTS: ((sql: Sql) => Promise<void>)[] = [origins, areaBands];

export async function version3(sql: Sql): Promise<void> {
  for (const part of PARTS) await part(sql);
}
