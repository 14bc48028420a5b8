/** Serializes modal transitions on iOS, where UIKit drops one that starts during another. */
import { Platform } from 'react-native';

/** An upper bound on UIKit's dismissal animation, whose end the auth session does not report. */
const DISMISSAL_DURATION_MS = 700;

/** Call it after a sheet or the browser closes, and before another opens or closes. */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
