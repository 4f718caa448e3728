// Cuts text into the pieces that can be shaped apart, by Unicode's rules for words and for bidirectional text.
import bidiFactory from 'bidi-js';

const bidi = bidiFactory();
const WORDS = new Intl.Segmenter(undefined, { granularity: 'word' });
const LETTERS = new Intl.Segmenter(undefined, { granularity: 'grapheme' });

const split = (text: string, by: Intl.Segmenter) => Array.from(by.segment(text), ({ segment }) => segment);

/** A word, a space or a mark, all of one direction. */
export interface Run {
  text: string;
  rightToLeft: boolean;
}

/** The runs of one line, from left to right. */
export function runsOf(line: string): Run[] {
  // The library reads UTF-16 units, so it would take an emoji for two left-to-right letters.
  const read = line.replace(/(?=\p{S})[\u{10000}-\u{10ffff}]/gu, '**');
  const embedding = bidi.getEmbeddingLevels(read);
  const runAt: Run[] = [];
  for (const word of split(line, WORDS)) {
    let run: Run | undefined;
    for (const letter of split(word, LETTERS)) {
      const rightToLeft = embedding.levels[runAt.length]! % 2 === 1;
      if (run?.rightToLeft !== rightToLeft) run = { text: '', rightToLeft };
      run.text += letter;
      runAt.push(...Array<Run>(letter.length).fill(run));
    }
  }
  return [...new Set(bidi.getReorderedIndices(read, embedding).map((index) => runAt[index]!))];
}

/** The ways to cut a line, from the best down: after spaces, between the words of Thai or Chinese, between letters. */
const CUTS = [
  (text: string) => text.match(/[^ ]+ *| +/g) ?? [],
  (text: string) => split(text, WORDS),
  (text: string) => split(text, LETTERS),
];

/** Greedy line breaking. A line that is a single letter may still not fit. */
export function breakLines(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  function add(piece: string, depth: number) {
    const cut = CUTS[depth];
    if (fits((lines.at(-1) + piece).trimEnd())) lines[lines.length - 1] += piece;
    else if (cut && !fits(piece.trimEnd())) for (const smaller of cut(piece)) add(smaller, depth + 1);
    else lines.push(piece);
  }
  for (const paragraph of text.replaceAll('\t', ' ').split('\n')) {
    lines.push('');
    add(paragraph, 0);
  }
  return lines.map((line) => line.trimEnd());
}
