import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { CONTENT_HASH } from '../server/webApp';

/** The worker lists every file with its hash, so an upgrade of the backend while it installs cannot mix two releases. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const files = readdirSync(webDir, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(webDir, name)).isFile() && !/^sw\.js|\.(gz|br)$/.test(name))
    .sort()
    .map((name) => {
      const hash = createHash('sha256')
        .update(readFileSync(join(webDir, name)))
        .digest('base64');
      const revision = CONTENT_HASH.test(name) ? null : hash;
      return { url: `/${name.replaceAll(sep, '/')}`, revision, integrity: `sha256-${hash}` };
    });
  await build({
    entryPoints: ['mobile/pages/serviceWorker.ts'],
    outfile: join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
