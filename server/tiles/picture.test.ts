import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paint } from '../test/tiles';
import { inspectTile } from './picture';

const solid = () => paint((x, y) => [x, y, 90], 64);
const holed = () => paint((x, y) => [x, y, 90, x < 9 ? 0 : 255], 64);

const FORMS = {
  'RGB PNG': solid().png(),
  'RGBA PNG': holed().png(),
  'grey PNG with alpha': holed().toColourspace('b-w').png(),
  'PNG with a palette': solid().png({ palette: true }),
  'PNG with a palette and a clear colour': holed().png({ palette: true }),
  'baseline JPEG': solid().jpeg(),
  'progressive JPEG': solid().jpeg({ progressive: true }),
  'JPEG with EXIF and a colour profile': solid().withMetadata().jpeg(),
  'lossy WebP': solid().webp(),
  'lossless WebP with alpha': holed().webp({ lossless: true }),
};

for (const [name, image] of Object.entries(FORMS)) {
  test(`takes a whole ${name}, and refuses it cut short`, async () => {
    const bytes = await image.toBuffer();
    const format = /PNG|JPEG|WebP/.exec(name)[0].toLowerCase();
    assert.deepEqual(await inspectTile(bytes), { bytes, format, sidePx: 64, hasAlpha: /RGBA|alpha|clear/.test(name) });
    for (const share of [0, 0.02, 0.1, 0.5, 0.9])
      await assert.rejects(inspectTile(bytes.subarray(0, share * bytes.length)));
  });
}
