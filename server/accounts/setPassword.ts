import { credentialsSchema } from '@field-mapping/contract/auth';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { OperatorError, usingSetting, wrongSetting } from '../config';
import { databaseFile } from './database';
import { openAccounts } from './store';

/** One line of standard input. A terminal does not show it, and it never stands in the shell's history. */
async function readPassword(): Promise<string> {
  const terminal = !!process.stdin.isTTY;
  const lines = createInterface({ input: process.stdin, terminal });
  if (terminal) process.stderr.write('New password: ');
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write('\n');
  return value;
}

/** The operator's answer to a forgotten password. Works while the backend runs. */
export async function setPassword(dataDir: string, email: string): Promise<void> {
  if (!existsSync(databaseFile(dataDir))) throw wrongSetting('DATA_DIR', `${dataDir} holds no accounts`);
  const { data: credentials, error } = credentialsSchema.safeParse({ email, password: await readPassword() });
  if (error) throw new OperatorError(error.issues[0]?.message);

  const accounts = await usingSetting('DATA_DIR', () => openAccounts(dataDir));
  const changed = await accounts.setPassword(credentials);
  accounts.close();
  if (!changed) throw new OperatorError(`${dataDir} holds no account with that e-mail`);
  console.log('The password is set. Each device of this account will be asked to sign in again.');
}
