/** The first sign-in, and onboarding. */
import { codeField } from '../../e2e/support/signIn';
import { codeSentTo } from '../../support/signIn';

const EMAIL = 'pierre-emmanuel.de-la-rochefoucauld@tamis.test';

export async function visitSignUp({ openApp, t, world }) {
  const { page, captureState, tapControl } = await openApp();
  await captureState('welcome', t('signIn:continueWith.apple'));
  await tapControl(t('signIn:sms.switchTo'));
  await tapControl(t('signIn:sendCode'));
  await captureState('invalid-number', t('signIn:sms.label'));
  await tapControl(t('signIn:email.switchTo'));
  await page.getByLabel(t('signIn:email.label'), { exact: true }).fill(EMAIL);
  await tapControl(t('signIn:sendCode'));
  await captureState('code', t('signIn:email.sentTitle'));
  const code = await codeSentTo(world, EMAIL);
  await codeField(page).fill(code === '123456' ? '654321' : '123456');
  await page.getByRole('alert').waitFor();
  await captureState('invalid-code', t('signIn:email.sentTitle'));
  await codeField(page).clear();
  await codeField(page).fill(code);

  await page.getByLabel(t('profile:identity.name')).fill('Pierre-Emmanuel Rochefoucauld');
  await captureState('name', t('profile:identity.question'));
  await tapControl(t('profile:identity.consent'));
  await tapControl(t('continue'));
  await tapControl(/^Tennis$/);
  await captureState('level-sheet', t('profile:levels.howToChoose'));
  await tapControl('15/5');
  await captureState('sports', t('profile:levels.question'));
  await tapControl(t('continue'));
  await captureState('area', t('profile:area.question'));
  await page.getByLabel(t('profile:area.search')).fill('Saint-Denis');
  await captureState('area-results', t('profile:area.which'));
  await tapControl('Saint-Denis');
  await tapControl(t('continue'));
  await tapControl(t('profile:week.presets.evenings'));
  await captureState('week', t('profile:week.question'));
  await tapControl(`${t('weekdays.1')} 18`);
  await captureState('slot-sheet', t('profile:week.editSlot'));
}
