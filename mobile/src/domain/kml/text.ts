/** Control characters, and all else that XML 1.0 cannot hold, such as half of an emoji. */
const UNWRITABLE = /[^\t\n\r\x20-\x7e\xa0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const escapeMarkup = (text: string): string =>
  text.replace(UNWRITABLE, '').replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** Viewers render a description as HTML, so its text is escaped for that before it is escaped for XML. */
export const escapeDescription = (text: string): string =>
  escapeMarkup(escapeMarkup(text).replace(/\r\n?|\n/g, '<br>'));

/** The data field that holds a measurement's notes alone, without the figures that its description adds. */
export const NOTES_KEY = 'fieldmapping:notes';
