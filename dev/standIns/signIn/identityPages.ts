/** The pages of the stand-in identity server. */
import { html } from '../../../server/pages/html';
import { renderPage } from '../../../server/pages/layout';
import type { Dialect } from './identityDialects';

export function accountPage({ name, sampleEmail }: Dialect): string {
  return renderPage(
    'en',
    `Stand-in for ${name}`,
    html`<p>Any address is an account here, and none needs a password.</p>
      <form method="post">
        <label>Email <input name="email" type="email" value="${sampleEmail}" required /></label>
        <label>
          This address is
          <select name="verified">
            <option value="true">verified</option>
            <option value="false">not verified</option>
          </select>
        </label>
        <button>Continue</button>
        <button class="soft" name="cancel" value="true" formnovalidate>Cancel</button>
      </form>`,
  );
}

/** Makes the browser post the answer to the client, as Apple does. */
export function formPostPage(action: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderPage(
    'en',
    'Returning to Tamis',
    html`<form method="post" action="${action}">${inputs}</form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
