/** Renders every route of mobile/app through the production entry. */
import { launchApp, pressButton, requestSignInCode } from './support/app';

import { screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { requireContext } from 'expo-router/internal/testing';
import { join } from 'node:path';
import { StyleSheet } from 'react-native';
import { ErrorBoundary } from '../src/components/shell/ErrorBoundary';
import { MATCH_ID, PLAYER_ID } from './support/fixtures';
import { server } from './support/mockServer';
import { camille } from './support/render';

const routeModules = requireContext(join(__dirname, '../app'), true, /\.tsx$/);
const routeFiles = routeModules.keys();
const screenFiles = routeFiles.filter((file) => !file.endsWith('_layout.tsx'));

const newUser = { ...camille, displayName: null, termsAccepted: false, onboarded: false };
const frenchUser = { ...camille, locale: 'fr' };
const suspendedUser = { ...camille, suspended: true };

/** By route pattern: a text that the loaded screen shows, and the options that lead to it. */
const SCREENS = {
  '/': { expectedText: 'Tue 18:00–21:00' },
  '/+not-found': { expectedText: 'This link leads nowhere' },
  '/auth': { expectedText: 'Continue with Apple', signedIn: false },
  '/auth/code': { expectedText: camille.email, signedIn: false, navigate: requestSignInCode },
  '/challenge/[id]': { expectedText: '2 steps apart', id: PLAYER_ID },
  '/chat/[id]': { expectedText: 'I will bring the balls', id: MATCH_ID },
  '/chats': { expectedText: 'I will bring the balls' },
  '/match/[id]': { expectedText: 'Court 4', id: MATCH_ID },
  '/matches': { expectedText: '19:00–20:30' },
  '/onboarding': { expectedText: 'What should we call you?', user: newUser },
  '/player/[id]': { expectedText: 'Paris 14e', id: PLAYER_ID },
  '/settings': { expectedText: camille.email },
  '/settings/area': { expectedText: '10 km' },
  '/settings/availability': { expectedText: 'Weekday evenings' },
  '/settings/blocked': { expectedText: 'Victor' },
  '/settings/card': { expectedText: 'Visa •••• 4242' },
  '/settings/delete-account': { expectedText: 'See my matches' },
  '/settings/language': { expectedText: 'Same as my phone' },
  '/settings/levels': { expectedText: 'Badminton' },
  '/settings/notifications': { expectedText: 'When a player writes to you' },
  '/settings/profile': { expectedText: 'Add a photo' },
  '/subscription': { expectedText: 'Purchases are unavailable' },
  '/suspended': { expectedText: 'Your account is suspended', user: suspendedUser },
  '/suspended/delete-account': { expectedText: 'Finish your matches first', user: suspendedUser },
  '/wallet': { expectedText: 'Held until the match is played' },
};

function getRoutePattern(file) {
  return file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/';
}

/** A browser renders such a string, and React Native does not. */
function findStringsOutsideText(node, parentType) {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  if (Array.isArray(node))
    return node.flatMap((child) => findStringsOutsideText(child, parentType));
  return findStringsOutsideText(node.children ?? [], node.type);
}

/** On iOS, a gradient with its own shadow loses its rounded corners. */
function findGradientShadows() {
  const gradients = screen.UNSAFE_queryAllByType(LinearGradient);
  return gradients.flatMap(({ props }) => StyleSheet.flatten(props.style)?.boxShadow ?? []);
}

test('SCREENS lists exactly the screens of mobile/app', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(screenFiles.map(getRoutePattern).sort());
});

test.each(routeFiles)('%s exports the error boundary', (file) => {
  expect(routeModules(file).ErrorBoundary).toBe(ErrorBoundary);
});

test.each(screenFiles.map(getRoutePattern))('%s renders its content', async (pattern) => {
  const { expectedText, id, navigate, ...options } = SCREENS[pattern];
  await launchApp({ ...options, url: `tamis:/${pattern.replace('[id]', id)}` });
  await navigate?.();

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(findGradientShadows()).toEqual([]);
  expect(server.requests.filter(({ route }) => !(route in server.responses))).toEqual([]);
});

test('a map marker opens its player’s card', async () => {
  await launchApp({ url: 'tamis://?view=map' });
  await pressButton('Bruno, 15/3');
  expect(screen.getByText('You pay 10 €')).toBeVisible();
});

test('French uses the singular for 0, although Hermes has no Intl.PluralRules', async () => {
  server.responses['GET /players/:id'] = {
    ...server.responses['GET /players/:id'],
    matchesPlayed: 0,
  };
  await launchApp({ user: frenchUser, url: `tamis://player/${PLAYER_ID}` });
  expect(screen.getByText('Match joué')).toBeVisible();
});

test('French dates need only the Intl features of Hermes', async () => {
  await launchApp({ user: frenchUser, url: `tamis://challenge/${PLAYER_ID}` });
  expect(screen.getByText('jeu. 4 mars, 19:00')).toBeVisible();
});

test('requests go to the API URL of the app config', async () => {
  await launchApp();
  expect(new Set(server.requests.map(({ baseURL }) => baseURL))).toEqual(
    new Set(['https://api.tamis.example']),
  );
});
