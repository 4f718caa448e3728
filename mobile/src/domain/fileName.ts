import anyAscii from 'any-ascii';

/** In plain ASCII, which every share target accepts: "São João 2" gives "Sao-Joao-2", and "Поле 1" gives "Pole-1". */
export function fileNameOf(name: string, extension: string): string {
  const words = anyAscii(name)
    .replace(/['`]/g, '')
    .match(/[A-Za-z0-9]+/g) ?? ['field-mapping'];
  return `${words.join('-').slice(0, 80)}.${extension}`;
}
