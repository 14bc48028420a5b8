/** The HTML pages that the server renders: payout set-up, return pages and legal pages. */
import { randomUUID } from 'node:crypto';
import { LEGAL_PAGES } from '@tamis/shared/constants/legalPages';
import { PAYOUT_PAGE } from '../../../server/texts/payoutPage';
import { sendBankDetails } from '../../e2e/support/money';

export async function visitServerPages({ openApp, world, language }) {
  const texts = PAYOUT_PAGE[language];
  const player = await world.player({ locale: language, levels: { squash: '5A' } });
  const { url: payoutUrl } = await player.post('/wallet/payout-link');
  const { page, captureState } = await openApp(undefined, payoutUrl);
  await captureState('payout-form', texts.title);
  await sendBankDetails(page, { iban: 'FR76 1234' });
  await captureState('payout-invalid-iban', texts.faults.notIban);
  await sendBankDetails(page);
  await captureState('payout-saved', texts.doneTitle);
  await page.goto(payoutUrl);
  await captureState('payout-link-expired', texts.goneTitle);

  for (const [name, path] of [
    ['card-return', `/payments/return/${randomUUID()}`],
    ['sign-in-failed', '/auth/oauth/callback?state=unknown'],
    ...LEGAL_PAGES.map((legalPage) => [legalPage, `/legal/${legalPage}?lang=${language}`]),
  ]) {
    await page.goto(world.url + path);
    await captureState(name, 'Tamis');
  }
}
