/** The test logins. Each signs in as anyone does, with a code that the dev page shows. */
import { HABITS } from './habits';
import type { PlayerSketch } from './insertPlayer';
import type { PortraitOptions } from './portraits/draw';

export const OPERATOR_TOKEN = 'dev-operator-token';

const { tuesdayAndThursday, mondayAndWednesday, saturdayMorning, sundayMorning, lunchtimes } =
  HABITS;

export const LOGINS = {
  camille: {
    about: '15/5, with matches in every state, chats and a wallet history',
    email: 'camille@tamis.test',
    displayName: 'Camille Martin',
    portrait: { gender: 'female', seed: 14 },
    home: { lat: 48.8412, lng: 2.3003, districtLabel: 'Paris 15e' },
    radiusKm: 10,
    levels: { tennis: '15/5', padel: '4', squash: '5A', badminton: 'D9', table_tennis: '9' },
    slots: [...tuesdayAndThursday, ...saturdayMorning],
  },
  hugo: {
    about: '15/3, Camille’s next partner, with payouts still to set up',
    email: 'hugo@tamis.test',
    displayName: 'Hugo Lefèvre',
    portrait: { gender: 'male', seed: 42 },
    home: { lat: 48.8331, lng: 2.3264, districtLabel: 'Paris 14e' },
    radiusKm: 15,
    levels: { tennis: '15/3', padel: '3' },
    slots: [...tuesdayAndThursday, ...sundayMorning],
  },
  ines: {
    about: '5/6, a subscriber who asks 25 €',
    email: 'ines@tamis.test',
    displayName: 'Inès Benali',
    portrait: { gender: 'female', seed: 1 },
    home: { lat: 48.8352, lng: 2.2409, districtLabel: 'Boulogne-Billancourt' },
    radiusKm: 20,
    levels: { tennis: '5/6', padel: '6' },
    slots: [...lunchtimes, ...saturdayMorning, ...mondayAndWednesday],
  },
  theo: {
    about: '30/1, who pays to play Camille',
    email: 'theo@tamis.test',
    displayName: 'Théo Nguyen',
    portrait: { gender: 'male', seed: 50 },
    home: { lat: 48.8245, lng: 2.2743, districtLabel: 'Issy-les-Moulineaux' },
    radiusKm: 10,
    levels: { tennis: '30/1', table_tennis: '12' },
    slots: [...tuesdayAndThursday, ...mondayAndWednesday],
  },
  lea: {
    about: '15/5, Camille’s equal',
    email: 'lea@tamis.test',
    displayName: 'Léa Moreau',
    portrait: { gender: 'female', seed: 8 },
    home: { lat: 48.8565, lng: 2.321, districtLabel: 'Paris 7e' },
    radiusKm: 8,
    levels: { tennis: '15/5', badminton: 'P12' },
    slots: [...saturdayMorning, ...sundayMorning],
  },
  karim: {
    about: '30/4, in a dispute with Camille',
    email: 'karim@tamis.test',
    displayName: 'Karim Diallo',
    portrait: { gender: 'male', seed: 44 },
    home: { lat: 48.8162, lng: 2.3139, districtLabel: 'Montrouge' },
    radiusKm: 12,
    levels: { tennis: '30/4', squash: '4B' },
    slots: [...tuesdayAndThursday, ...saturdayMorning],
  },
} satisfies Record<string, PlayerSketch & { about: string; portrait: PortraitOptions }>;

export type Login = keyof typeof LOGINS;
