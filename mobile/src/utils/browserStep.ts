/** Steps that take place on a web page: a card, a bank account, an outside sign-in. */
import { createURL } from 'expo-linking';

export const RETURN_PATH = 'back-to-app';

/** The address at which such a page hands the player back. */
export function returnUrl(): string {
  return createURL(RETURN_PATH);
}
