/** Reading and writing on the chat screen. */
import { button } from './fixtures';

export const messageField = (page) => page.getByRole('textbox', { name: 'Message' });

export async function write(page, body) {
  await messageField(page).fill(body);
  await button(page, /^(Send|Envoyer)$/).click();
}

/** The texts on show, from top to bottom. */
export const bubbles = (page) =>
  page
    .getByRole('article')
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((bubble) => bubble.firstChild.textContent),
    );
