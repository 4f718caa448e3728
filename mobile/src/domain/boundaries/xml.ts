import { decodeXML } from 'entities';
import { Tokenizer } from 'htmlparser2';
import { damaged, MAX_TEXT_LENGTH, unknownFormat, tooMuchText } from './refusals';

export interface TextReader {
  write(text: string): void;
  end(): void;
}

/** The only ones that are read. Their entities are not decoded. */
export type XmlAttributes = Record<'name' | 'href' | 'lat' | 'lon', string>;

const noAttributes = (): XmlAttributes => ({ name: '', href: '', lat: '', lon: '' });
const NO_ATTRIBUTES = noAttributes();

/** Elements are known by their local name in lower case, whatever their prefix or namespace. */
export interface XmlVisitor {
  /** Returns true to be given the element's content as text, markup and all, when it closes. */
  open(element: string, parent: string | undefined, attributes: XmlAttributes): boolean;
  close(element: string, parent: string | undefined, text: string): void;
}

/** Only a file that never closes its tags goes deeper, and it would fill the memory. */
const MAX_DEPTH = 10_000;

const ignore = () => {};

/**
 * Reads XML a piece at a time, for the visitor that its root element calls for.
 * Tags must pair up, except inside text, where people type HTML without escaping
 * it. Only XML's own five entities and numbered characters are decoded. It pairs the library's tokens itself, since
 * the library's parser mends a damaged file without saying so.
 */
export function createXmlReader(visitorOf: (root: string) => XmlVisitor): TextReader {
  /** The file's text from offset `unreadAt` on. Everything before offset `readTo` has been handled. */
  let unread = '';
  let unreadAt = 0;
  let readTo = 0;

  const path: string[] = [];
  let visitor: XmlVisitor | undefined;
  let root = '';
  let tag = '';
  let attribute = '';
  let attributes = NO_ATTRIBUTES;
  /** Above 0 inside the element whose text is wanted: how many elements of its name are open. */
  let textDepth = 0;
  /** Its entities are not decoded yet. */
  let text = '';

  function token(start: number, end: number): string {
    readTo = end;
    return unread.slice(start - unreadAt, end - unreadAt);
  }

  function elementAt(start: number, end: number): string {
    const name = token(start, end);
    return name.slice(name.indexOf(':') + 1).toLowerCase();
  }

  function keep(piece: string) {
    text += piece;
    if (text.length > MAX_TEXT_LENGTH) throw tooMuchText();
  }

  function open() {
    const parent = path[path.length - 1];
    if (textDepth > 0) {
      if (tag === parent) textDepth++;
      return keep(attributes.href ? `<${tag} href="${attributes.href}">` : `<${tag}>`);
    }
    visitor ??= visitorOf((root = tag));
    if (path.length === 0 && tag !== root) throw damaged();
    if (visitor.open(tag, parent, attributes)) textDepth = 1;
    if (path.push(tag) > MAX_DEPTH) throw damaged();
  }

  function close(element: string) {
    const pairs = element === path[path.length - 1];
    if (textDepth > 0 && (!pairs || --textDepth > 0)) return keep(`</${element}>`);
    if (!visitor) throw unknownFormat();
    if (!pairs) throw damaged();
    path.pop();
    visitor.close(element, path[path.length - 1], text && decodeXML(text));
    text = '';
  }

  const tokenizer = new Tokenizer(
    // With entity decoding on, the tokenizer would step through long lists of coordinates one character at a time.
    { xmlMode: true, decodeEntities: false },
    {
      onopentagname(start, end) {
        tag = elementAt(start, end);
        attributes = NO_ATTRIBUTES;
      },
      onattribname(start, end) {
        attribute = token(start, end);
      },
      onattribdata(start, end) {
        if (!Object.hasOwn(attributes, attribute)) return;
        if (attributes === NO_ATTRIBUTES) attributes = noAttributes();
        attributes[attribute as keyof XmlAttributes] += token(start, end);
      },
      onopentagend: open,
      onselfclosingtag() {
        open();
        close(tag);
      },
      onclosetag: (start, end) => close(elementAt(start, end)),
      ontext(start, end) {
        readTo = end;
        if (textDepth > 0) keep(token(start, end));
      },
      oncdata(start, end, closingLength) {
        if (textDepth === 0) return;
        if (end - start > MAX_TEXT_LENGTH) throw tooMuchText();
        keep(token(start, end - closingLength).replace(/&/g, '&amp;'));
      },
      onattribend: ignore,
      onattribentity: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onend: ignore,
      onprocessinginstruction: ignore,
      ontextentity: ignore,
    },
  );

  return {
    write(piece) {
      if (readTo > unreadAt) unread = unread.slice(readTo - unreadAt);
      unreadAt = readTo;
      unread += piece;
      tokenizer.write(piece);
    },
    end() {
      if (!visitor) throw unknownFormat();
      if (path.length > 0) throw damaged();
    },
  };
}
