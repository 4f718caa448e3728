import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { removeFolder, startBackend, tempFolder } from '../support/backend';
import { drawAndSave, goTo } from '../support/map';
import { Phone } from '../support/phone';

const npm = (cwd: string, ...args: string[]) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' });

const SOURCES = {
  'the package from npm pack': (folder: string) =>
    join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder).trim()),
  'the repository by its git URL': () =>
    `git+${pathToFileURL('.').href}#${execFileSync('git', ['rev-parse', 'HEAD'])}`.trim(),
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`${name} installs a command with which a field is measured and saved`, async () => {
    const folder = tempFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefer-offline', source(folder));

    const backend = await startBackend({}, join(folder, 'node_modules/.bin/field-mapping'));
    const phone = await new Phone(backend.url).launch();
    try {
      expect((await fetch(`${backend.url}/tiles/base/2/1/1`)).status).toBe(200);
      await phone.signUp();
      await goTo(phone);
      await drawAndSave(phone, { name: 'Installed' });
      await phone.openTab('Library');
      await expect(phone.text('Installed')).toBeVisible();
    } finally {
      await phone.close();
      await backend.stop();
      removeFolder(folder);
    }
  });
}

test('npm ci works inside mobile/, and patches its libraries', () => {
  const folder = tempFolder();
  try {
    execFileSync('git', ['clone', '--quiet', '.', folder]);
    npm(join(folder, 'mobile'), 'ci', '--prefer-offline');
    const patched = 'node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapTileProvider.java';
    expect(readFileSync(join(folder, patched), 'utf8')).toContain('return fetchAndKeep(');
  } finally {
    removeFolder(folder);
  }
});
