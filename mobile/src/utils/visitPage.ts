/** Opens a card or bank page, and waits until the player is back, however it was closed. */
import { openAuthSessionAsync } from 'expo-web-browser';
import { returnUrl } from './browserStep';
import { waitForDismissal } from './dismissal';

export async function visitPage(url: string): Promise<void> {
  // With shared cookies, iOS would first ask whether Tamis may "sign in".
  await openAuthSessionAsync(url, returnUrl(), { preferEphemeralSession: true });
  await waitForDismissal();
}
