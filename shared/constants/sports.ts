/** The five sports and their ranking ladders, weakest first. */

export const SPORTS = ['tennis', 'padel', 'squash', 'badminton', 'table_tennis'] as const;
export type Sport = (typeof SPORTS)[number];

/** Each ladder, in the groups that its federation uses. A stored level is an index into it. */
export const LADDER_GROUPS = {
  tennis: {
    unranked: ['NC'],
    fourthSeries: ['40', '30/5', '30/4', '30/3', '30/2', '30/1'],
    thirdSeries: ['30', '15/5', '15/4', '15/3', '15/2', '15/1'],
    secondSeries: ['15', '5/6', '4/6', '3/6', '2/6', '1/6', '0', '-2/6', '-4/6', '-15', '-30'],
    firstSeries: ['Numbered'],
  },
  padel: { leisure: ['1', '2', '3'], intermediate: ['4', '5', '6'], elite: ['7', '8'] },
  squash: {
    unranked: ['NC'],
    fifthSeries: ['5D', '5C', '5B', '5A'],
    fourthSeries: ['4D', '4C', '4B', '4A'],
    thirdSeries: ['3D', '3C', '3B', '3A'],
    secondSeries: ['2D', '2C', '2B', '2A'],
    firstSeries: ['1N', '1I'],
  },
  badminton: {
    unranked: ['NC'],
    promotion: ['P12', 'P11', 'P10'],
    departmental: ['D9', 'D8', 'D7'],
    regional: ['R6', 'R5', 'R4'],
    national: ['N3', 'N2', 'N1'],
  },
  table_tennis: {
    departmental: ['5', '6', '7', '8', '9', '10', '11', '12'],
    regional: ['13', '14', '15', '16', '17', '18', '19', '20'],
    national: ['Numbered'],
  },
} satisfies Record<Sport, Record<string, string[]>>;

export const LADDERS = Object.fromEntries(
  SPORTS.map((sport) => [sport, Object.values(LADDER_GROUPS[sport]).flat()]),
) as Record<Sport, string[]>;
