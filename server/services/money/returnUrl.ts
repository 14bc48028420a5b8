/** The address at which the app asks to get the player back from a page. */
import { leadsToApp } from '../../rules/appUrl';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';

export function assertReturnsToApp(ctx: Context, returnUrl: string | undefined): void {
  if (returnUrl !== undefined && !leadsToApp(returnUrl, ctx.config.appUrls)) {
    throw new Refusal('foreign_return_url', {}, 'returnUrl');
  }
}
