import fc from 'fast-check';
import { Blob } from 'node:buffer';
import { blobSource } from './blobSource';

test('ranges come back exactly, in any order, at once, and past the end', async () => {
  const bytes = Buffer.from(Array.from({ length: 300_000 }, (_, index) => index % 251));
  const range = fc.tuple(fc.nat(310_000), fc.oneof(fc.nat(100), fc.nat(200_000)));
  const exact = fc.asyncProperty(fc.array(range), async (ranges) => {
    const { read } = blobSource(new Blob([bytes]));
    const check = async ([start, length]) =>
      expect(bytes.subarray(start, start + length).equals(await read(start, length))).toBe(true);
    await Promise.all(ranges.map(check));
  });
  await fc.assert(exact, { seed: 3 });
});
