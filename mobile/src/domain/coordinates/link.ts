const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}[,~][+ ]*${NUMBER}`;

/** Where map links keep their numbers. A marked place comes before the centre of the view, which may be far from it. */
const PLACES_IN_LINK = [
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  `[?&]m?lat(?:itude)?=${NUMBER}&m?(?:lon|lng|longitude)=${NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate|pt)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center|cp)=${PAIR}`,
  `@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  // "geo:0,0?q=…" stands for an address, not for a place in the Atlantic.
  String.raw`geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

export const isLink = (text: string): boolean => /geo:|https?:|\.[a-z]{2,}\//i.test(text);

/** "latitude; longitude" from a `geo:` or map link, which is never opened. `null` if it holds no such numbers. */
export function pairInLink(text: string): string | null {
  const link = text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  const [, first, second] = PLACES_IN_LINK.map((place) => place.exec(link)).find(Boolean) ?? [];
  if (!first) return null;
  // Yandex writes the longitude first.
  return /\byandex\./i.test(link) ? `${second}; ${first}` : `${first}; ${second}`;
}
