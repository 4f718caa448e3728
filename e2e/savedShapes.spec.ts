import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { act, expand, openLibraryWith } from './support/library';
import { mapView } from './support/map';
import { tapOn } from './support/tap';

test('of two seasons of one field, the map marks the one asked for, and a tap offers both', async ({
  phone,
  email,
}) => {
  const seasons = {
    '2026/': { 'Plot 12': { areaM2: 20_000 } },
    '2027/': { 'Plot 12': { areaM2: 30_000, radiusDeg: 0.0011 } },
  };
  await openLibraryWith(phone, email, { 'Silva/': seasons });
  await expand(phone, 'Silva', '2026');
  for (const [row, size] of [
    ['2026', '2.00 ha'],
    ['2027', '3.00 ha'],
    ['Plot 12', '2.00 ha'],
  ]) {
    await phone.openTab('Library');
    await act(phone, row, 'Show on map');
    await expect(phone.page.getByTestId('shown-label')).toHaveText(`Plot 12${size}`);
    await expect(phone.page.getByTestId('saved-label')).toBeHidden();
  }

  await tapOn(mapView(phone));
  const offered = phone.page.getByRole('dialog').getByRole('button', { name: 'Plot 12' });
  await expect(offered).toHaveText([/Silva › 2026 · 2.00 ha/, /Silva › 2027 · 3.00 ha/]);
  await expectAccessible(phone.page);
  await tapOn(offered.last());
  await expect(phone.page.getByRole('heading', { name: 'Plot 12' })).toBeVisible();
  await expect(phone.text('3.00 ha').first()).toBeVisible();
});
