/** Web pages that redirect back to the app: a card form, a bank form, an OAuth sign-in. */
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { waitForDismissal } from './dismissal';

export const RETURN_PATH = 'back-to-app';

/** The URL that such a page redirects to when it is complete. */
export function getReturnUrl(): string {
  return createURL(RETURN_PATH);
}

/** Resolves once the browser has closed, after the redirect or a dismissal. */
export async function openBrowserSession(url: string): Promise<void> {
  // With shared cookies, iOS would first ask whether Tamis may "sign in".
  await openAuthSessionAsync(url, getReturnUrl(), { preferEphemeralSession: true });
  await waitForDismissal();
}
