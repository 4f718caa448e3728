import { createPages } from './pages';
import { drawTable } from './table';

jest.mock('@libpdf/core', () => ({ PDF: { create: () => ({}) } }));
jest.mock('./pdfObject', () => ({}));
jest.mock('./lettering', () => ({
  createLettering: () => ({ widthOf: () => 10, wrap: (text) => [text], show: (text) => `(${text})` }),
}));

test('the footnotes share their page with the total and the last entry, wherever the pages break', async () => {
  for (let count = 1; count <= 45; count++) {
    const pages = await createPages({ width: 612, height: 792 });
    const entries = Array.from({ length: count }, (_, index) => ({ role: 'entry', cells: [`Field ${index + 1}`] }));
    const rows = [...entries, { role: 'total', cells: ['Total'] }];
    await drawTable(pages, { columns: [{ heading: 'Name', align: 'wide' }], rows }, ['First', 'Second']);
    const lastPage = Buffer.from(pages.current().pen.bytes()).toString();
    for (const text of ['Name', `Field ${count}`, 'Total', 'First', 'Second']) expect(lastPage).toContain(`(${text})`);
  }
});
