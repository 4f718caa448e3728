/** Readers look this far for the header, past whatever a server or a mailer put in front. */
export const HEADER_BYTES = 1024;

export const startsAsPdf = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, HEADER_BYTES)).includes('%PDF-');
