import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@example.com';
const TOO_SHORT = `The password needs at least ${MIN_PASSWORD_LENGTH} characters`;

/** Direction marks and zero-width characters, which come along when an address is copied from a chat. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Letters outside ASCII are allowed on both sides of the @. */
const LETTER = '\\w\\u00c0-\\u1fff\\u3040-\\ud7ff';
const EMAIL = new RegExp(`^[${LETTER}.!#$%&'*+/=?^{|}~-]+@[${LETTER}-]+(\\.[${LETTER}-]+)+$`);

/** Gives the one spelling under which the backend and the phone both keep an account. */
const emailSchema = z
  .string(NOT_AN_EMAIL)
  .overwrite((text) => text.replace(INVISIBLE, '').trim().toLowerCase().normalize('NFC'))
  .max(MAX_EMAIL_LENGTH, { error: NOT_AN_EMAIL, abort: true })
  .regex(EMAIL, NOT_AN_EMAIL);

/** Keyboards differ in how they encode an accented letter, hence the normal form. */
const passwordSchema = z
  .string(TOO_SHORT)
  .normalize('NFC')
  .min(MIN_PASSWORD_LENGTH, TOO_SHORT)
  .max(MAX_PASSWORD_LENGTH, `The password can have at most ${MAX_PASSWORD_LENGTH} characters`);

export const credentialsSchema = z.object(
  { email: emailSchema, password: passwordSchema },
  'Send an e-mail and a password',
);
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionReplySchema = z.object({ token: z.string().min(1) });
export type SessionReply = z.infer<typeof sessionReplySchema>;

/** The app chooses the id, so that a request whose reply was lost can be sent again. */
export const deletionBodySchema = z.object({ id: z.uuid().optional() });

export const deletionReplySchema = z.object({ id: z.string(), status: z.literal('sent') });
export type DeletionReply = z.infer<typeof deletionReplySchema>;
