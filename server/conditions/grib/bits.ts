export function expect(holds: boolean, problem: string): asserts holds {
  if (!holds) throw new Error(`Unreadable GRIB: ${problem}`);
}

/** GRIB writes a negative number as a sign bit and a magnitude. */
export function readSigned(bytes: Buffer, offset: number, length: number): number {
  const signBit = 2 ** (8 * length - 1);
  const raw = bytes.readUIntBE(offset, length);
  return raw < signBit ? raw : signBit - raw;
}

/** Unsigned numbers of any width, packed end to end. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Buffer) {}

  read(width: number): number {
    expect(width <= 32 && this.position + width <= this.bytes.length * 8, 'the packed values are cut short');
    let value = 0;
    for (let left = width; left > 0;) {
      const unread = 8 - (this.position & 7);
      const taken = Math.min(unread, left);
      value = value * (1 << taken) + ((this.bytes[this.position >> 3]! >> (unread - taken)) & ((1 << taken) - 1));
      this.position += taken;
      left -= taken;
    }
    return value;
  }

  /** A run of numbers that is padded to a whole byte. */
  readRun(count: number, width: number): Uint32Array {
    const run = new Uint32Array(count).map(() => this.read(width));
    this.position = Math.ceil(this.position / 8) * 8;
    return run;
  }
}
