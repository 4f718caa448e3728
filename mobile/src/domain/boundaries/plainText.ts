import { Parser } from 'htmlparser2';

const UNSEEN = new Set(['script', 'style', 'title']);
const CELLS = new Set(['td', 'th']);
const BLOCKS = /^(br|p|div|tr|table|caption|li|dt|dd|h[1-6r]|pre|blockquote|center)$/;

/** What people do not type in plain text: an end tag, a line break, or a tag with an attribute's value. */
const MARKUP = /<\/[a-z][a-z\d]*>|<(br|hr|p|li) ?\/?>|<[a-z]+\s+[a-z-]+=[^<>]*>/i;
/** A "<" that starts no tag, as in "P<K" or "<ana@example.com>". */
const STRAY_BRACKET = /<(?![!?]|\/?[a-z][\w:-]*(\s[^<>]*|\/)?>)/gi;
/** A browser would take the "&copy" of a link's "&copy=2" for a character. */
const STRAY_AMPERSAND = /&(?!#?\w+;)/g;

/**
 * What a viewer would show of a description: a line for each paragraph or table row, and a link's address after its
 * text. Plain text stays whole.
 */
export function plainText(description: string): string {
  if (!/[<&]/.test(description)) return description;
  const isHtml = MARKUP.test(description);
  const html = description.replace(STRAY_AMPERSAND, '&amp;').replace(isHtml ? STRAY_BRACKET : /</g, '&lt;');
  let text = '';
  let hidden = false;
  let link = { address: '', textAt: 0 };
  function atTag(name: string, opens: boolean) {
    if (UNSEEN.has(name)) hidden = opens;
    else if (CELLS.has(name)) text += ' ';
    else if (BLOCKS.test(name)) text += '\n';
  }
  new Parser({
    onopentag(name, { href = '' }) {
      if (name === 'a') link = { address: href.replace(/^(mailto:|tel:|#.*)/, ''), textAt: text.length };
      atTag(name, true);
    },
    onclosetag(name) {
      if (name === 'a' && !text.includes(link.address, link.textAt)) text += ` (${link.address})`;
      atTag(name, false);
    },
    ontext(piece) {
      if (!hidden) text += isHtml ? piece.replace(/\s+/g, ' ') : piece;
    },
  }).end(html);
  return isHtml ? text.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')) : text;
}
