/** The link that ends a browser step belongs to the screen that began it, and opens no other. */
import { RETURN_PATH } from '../src/utils/browserSession';

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(RETURN_PATH)) return path;
  return initial ? '/' : null;
}
