/** Addresses and codes as people type and paste them. */
import { SIGN_IN_CODE_LENGTH } from '../constants/limits';

const MAX_EMAIL_LENGTH = 254;
const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const LABEL = '[a-z\\d](?:[a-z\\d-]{0,61}[a-z\\d])?';
const EMAIL = new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+(?=[a-z].)${LABEL}$`);

/** Copying from a contact card or a mail brings along invisible marks and wide forms. */
function plain(typed: string): string {
  return typed.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export function tidyEmail(typed: string): string {
  return plain(typed).replace(/’/g, "'").trim().toLowerCase();
}

export function isEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}

/** A phone number or a code, without what groups its digits. */
export function tidyDigits(typed: string): string {
  return plain(typed).replace(/[\s\p{Pd}./()]/gu, '');
}

/** Only the shape: the server knows each country's numbering. */
export function isPhoneLike(phone: string): boolean {
  return /^\+?\d{6,17}$/.test(phone);
}

export function isCode(code: string): boolean {
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code);
}

/** The code in what was typed so far, or in a whole message that was pasted. */
function pickCode(typed: string): string {
  const groups: string[] = plain(typed).match(/\d+/g) ?? [];
  return groups.find(isCode) ?? groups.join('').slice(0, SIGN_IN_CODE_LENGTH);
}

/** The code after an edit. Pasting a whole one, or typing past a full one, starts afresh. */
export function editCode(code: string, typed: string): string {
  const added = pickCode(typed.startsWith(code) ? typed.slice(code.length) : typed);
  return isCode(code) || isCode(added) ? added : pickCode(typed);
}
