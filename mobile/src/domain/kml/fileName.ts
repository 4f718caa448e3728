import { searchKey } from '@/domain/library/keys';

/** The letter's plain form, in its own case. */
const plain = (letter: string) =>
  letter === letter.toLowerCase() ? searchKey(letter) : searchKey(letter).toUpperCase();

/** Plain ASCII, which every share target accepts: "São João 2" gives "Sao-Joao-2.kml". */
export function kmlFileName(name: string): string {
  const words = name.replace(/\S/g, plain).match(/[A-Za-z0-9]+/g) ?? ['field-mapping'];
  return `${words.join('-').slice(0, 80)}.kml`;
}
