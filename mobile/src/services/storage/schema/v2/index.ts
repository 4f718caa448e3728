import type { Sql } from '../../sql';
import { drafts } from './drafts';
import { operations } from './operations';
import { origins } from './origins';
import { shapes } from './shapes';

const PARTS = [operations, shapes, origins, drafts];

export async function version2(sql: Sql): Promise<void> {
  for (const part of PARTS) await part(sql);
}
