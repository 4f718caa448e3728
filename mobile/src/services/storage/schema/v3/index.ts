import type { Sql } from '../../sql';

const PARTS: ((sql: Sql) => Promise<void>)[] = [];

export async function version3(sql: Sql): Promise<void> {
  for (const part of PARTS) await part(sql);
}
