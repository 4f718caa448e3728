import { Parser } from 'htmlparser2';

const UNSEEN = new Set(['script', 'style', 'title']);
const CELLS = new Set(['td', 'th']);
const BLOCKS = /^(br|p|div|tr|table|caption|li|dt|dd|h[1-6r]|pre|blockquote|center)$/;

/** What a viewer would show of a description: a line for each paragraph or table row. Text with no tags keeps its lines. */
export function plainText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  const hasTags = /<\/?[a-z]/i.test(html);
  let text = '';
  let hidden = false;
  function atTag(name: string, opens: boolean) {
    if (UNSEEN.has(name)) hidden = opens;
    else if (CELLS.has(name)) text += ' ';
    else if (BLOCKS.test(name)) text += '\n';
  }
  new Parser({
    onopentagname: (name) => atTag(name, true),
    onclosetag: (name) => atTag(name, false),
    ontext(piece) {
      if (!hidden) text += hasTags ? piece.replace(/\s+/g, ' ') : piece;
    },
  }).end(html);
  return hasTags ? text.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')) : text;
}
