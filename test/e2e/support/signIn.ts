/** Signing in through the screens, in either language. */
import { codeSentTo } from '../../support/signIn';
import { button, expect } from './fixtures';

export const codeField = (page) => page.getByLabel(/^(Sign-in code|Code de connexion)$/);

export async function askForCode(page, address) {
  await page.getByRole('textbox').fill(address);
  await button(page, /^(Send me a code|Recevoir un code)$/).click();
  await expect(codeField(page)).toBeVisible();
}

/** From Welcome. */
export async function signInByEmail(page, world, email) {
  await askForCode(page, email);
  await codeField(page).fill(await codeSentTo(world, email));
  await expect(codeField(page)).toBeHidden();
}
