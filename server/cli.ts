#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { version } from '../package.json';
import { setPassword } from './accounts/setPassword';
import { OperatorError, readConfig } from './config';
import { serve } from './serve';

const USAGE = `Usage:
  field-mapping                      Serve the backend and the browser app
  field-mapping set-password EMAIL   Give an account a new password, read from standard input
  field-mapping --help | --version

Settings, from the environment:
  PORT, HOST             Where to listen (8080 on 127.0.0.1)
  DATA_DIR               The folder for accounts and the weather cache (./data)
  TRUST_PROXY            The addresses of reverse proxies (this machine)
  BASEMAP, TERRAIN       An MBTiles file or an XYZ template; each takes _ATTRIBUTION and _MAX_ZOOM too
  KEEP_XYZ               BASEMAP, TERRAIN or both: the templates whose licence lets devices keep areas offline
  SWPC_URL, NOMADS_URL   Where Kp and the weather come from (NOAA)
  ISMR_DIR               The folder of ISMR files, for S4
  STAND_INS=1            Sample conditions in place of NOAA's`;

async function run(words: string[]): Promise<void> {
  const [command, email] = words;
  if (words.some((word) => ['--help', '-h', 'help'].includes(word))) return console.log(USAGE);
  if (command === undefined) return serve(readConfig(process.env), fileURLToPath(new URL('web', import.meta.url)));
  if (command === 'set-password' && email && words.length === 2)
    return setPassword(readConfig(process.env).dataDir, email);
  if (command === '--version' || command === '-v') return console.log(version);
  throw new OperatorError(`That is not one of the commands, and settings are not options.\n\n${USAGE}`);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
