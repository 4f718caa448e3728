import { expectAccessible } from './support/axe';
import { openDetail, openStored } from './support/detail';
import { expect, test } from './support/fixtures';
import { draw, offset, square } from './support/map';

test('Save names an overlap and trims it, for a new area and for an edited one', async ({ phone, email }) => {
  const notice = phone.text(/^Overlaps “Plot A” by \d\.\d\d ha\. Trimmed, it is 3\.\d\d ha\.$/);
  await openStored(phone, email, 'area', square(400, offset(-270, 0)));
  await phone.press('Back');
  await phone.openTab('Map');
  await draw(phone, square(200));
  await phone.press('Finish');
  await expect(notice).toBeVisible();
  await expect(phone.text(/Perimeter (79|80)\d\.\d m/).last()).toBeVisible();
  await expectAccessible(phone.page);
  await phone.field('Name').fill('Plot B');
  await phone.press('Save');

  await openDetail(phone, 'Plot B');
  await phone.press('Edit shape');
  await phone.press('Finish');
  const [size] = (await notice.textContent()).match(/3\.\d\d ha(?=\.$)/);
  await phone.press('Trim to neighbours');
  await expect(phone.page.getByRole('heading', { name: `Save ${size}` })).toBeVisible();
  await expect(notice).toBeHidden();
  await phone.press('Save');
  await openDetail(phone, 'Plot B');
  await expect(phone.text(size).first()).toBeVisible();
});
