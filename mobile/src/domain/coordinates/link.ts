import type { Written } from './written';

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}[,~_][+ ]*${NUMBER}`;

const form = (pattern: string, order: Written['order'] = 'northFirst') => ({
  pattern: new RegExp(pattern, 'i'),
  order,
});

const DIRECTIONS = /\/dir\/|[?&](?:destination|daddr|route|rtp|rtext)=/i;

/** Of directions, only the destination counts: the start and the centre of the view may be far from it. */
const DESTINATIONS = [
  form(`/dir/(?:[^@?]*/)?'?${PAIR}'?/?(?:$|[@?\\s]|data=|am=)`),
  form(`/dir/.*!1d${NUMBER}!2d${NUMBER}(?!.*!1[dm])`, 'eastFirst'),
  form(`[?&](?:destination|daddr|route|rtp|rtext)=(?:[^&]*(?:[;~]|to:))?(?:loc:|pos\\.)?${PAIR}(?![^&]*(?:[;~]|to:))`),
];

/** Where map links keep their numbers. A marked place comes before the centre of the view, which may be far from it. */
const PLACES = [
  form(`!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`),
  form(`[?&]m?lat(?:itude)?=${NUMBER}&m?(?:lon|lng|longitude)=${NUMBER}`),
  form(`[?&]m?(?:lon|lng|longitude)=${NUMBER}&m?lat(?:itude)?=${NUMBER}`, 'eastFirst'),
  form(`\\barcgis\\..*[?&#]marker=${NUMBER}[,;]${NUMBER}`, 'eastFirst'),
  form(`\\barcgis\\..*[?&#]center=${NUMBER}[,;]${NUMBER}`, 'eastFirst'),
  form(`\\byandex\\..*[?&](?:pt|whatshere\\[point\\])=${PAIR}`, 'eastFirst'),
  form(`\\byandex\\..*[?&]ll=${PAIR}`, 'eastFirst'),
  form(`[?&](?:q|query|coordinate)=(?:loc:)?${PAIR}`),
  form(`/(?:place|search)/${PAIR}`),
  form(`[?&](?:ll=|cp=|to=ll\\.)${PAIR}`),
  form(`\\b(?:google|googleapis|apple)\\..*[?&]center=${PAIR}`),
  form(`@${PAIR}`),
  form(String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`),
  // "geo:0,0?q=…" stands for an address, not for a place in the Atlantic.
  form(String.raw`geo:(?!0,0\?)${PAIR}`),
  form(String.raw`(?<![\d.-])(-?\d+\.\d\d+)(?:[,;/~]|&\w+=)[+ ]*(-?\d+\.\d\d+)`, 'unknown'),
];

export const withoutLinks = (text: string): string =>
  text.replace(/(?:geo:|https?:|(?<![\w.-])[\w.-]+\.[a-z]{2,}\/)\S*/gi, ' ');

/** The place in a `geo:` or map link, which is never opened. `null` if it holds no such numbers. */
export function readLink(text: string): Written | null {
  const link = text.trim().replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  for (const { pattern, order } of DIRECTIONS.test(link) ? DESTINATIONS : PLACES) {
    const [, first, second] = pattern.exec(link) ?? [];
    if (first) return { unit: 'degrees', numbers: [Number(first), Number(second)], order };
  }
  return null;
}
