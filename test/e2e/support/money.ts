/** Pays and sets up payouts through the app, and through the page that it opens. */
import { BANK_DETAILS, CARDS } from '../../support/money';
import { button } from './fixtures';

const ENTER_CARD = /^(Enter card details|Saisir ma carte)$/;
const USE_SAVED_CARD = /^(Hold|Pay|Réserver|Payer) [\d.,]+\s€$/;

export async function popUpFrom(page, control) {
  const [popUp] = await Promise.all([page.waitForEvent('popup'), control.click()]);
  return popUp;
}

export const openCardPage = (page) => popUpFrom(page, button(page, ENTER_CARD));
export const chooseCard = (cardPage, card) => cardPage.locator(`[value="${card}"]`).click();

/** The sheet is open. With no `card`, pays with the saved one, or else with one that holds. */
export async function payInSheet(page, card) {
  const sheet = page.getByRole('dialog');
  const savedCard = button(sheet, USE_SAVED_CARD);
  await savedCard.or(button(sheet, ENTER_CARD)).click({ trial: true });
  if (await savedCard.isVisible()) {
    if (!card) return savedCard.click();
    await sheet.getByRole('radio').last().click();
  }
  await chooseCard(await openCardPage(page), card ?? CARDS.holds);
}

export const openPayoutPage = (page) =>
  popUpFrom(page, button(page, /^(Set up payouts|Configurer les versements)$/));

export async function sendBankDetails(payoutPage, details) {
  const { country: _, ...typed } = { ...BANK_DETAILS, ...details };
  for (const [name, value] of Object.entries(typed))
    await payoutPage.locator(`#${name}`).fill(value);
  await payoutPage.getByRole('button').click();
}

/** The Wallet is on show. */
export async function setUpPayoutsInWallet(page) {
  await sendBankDetails(await openPayoutPage(page));
}
