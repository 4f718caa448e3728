import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const tempFolder = () => mkdtempSync(join(tmpdir(), 'field-mapping-'));

export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Runs the built command on a free loopback port, with the stand-ins unless `env` names a mock of NOAA. */
export async function startBackend(env: Record<string, string> = {}, command = 'dist/field-mapping.js') {
  const dataDir = tempFolder();
  const mocked = env.SWPC_URL && env.NOMADS_URL;
  const child = spawn(process.execPath, [command], {
    env: { PORT: '0', DATA_DIR: dataDir, ...(mocked ? {} : { STAND_INS: '1' }), ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(String(text));
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The backend stopped with code ${code}`)));
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      removeFolder(dataDir);
    },
  };
}
