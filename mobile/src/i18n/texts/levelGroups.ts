/** The name of each group of a ladder, and a line by which an unranked player can choose it. */
import type { Localized } from '@tamis/shared/constants/locales';
import type { LADDER_GROUPS, Sport } from '@tamis/shared/constants/sports';

type GroupTexts = {
  [S in Sport]: Record<keyof (typeof LADDER_GROUPS)[S], [title: string, help: string]>;
};

const en: GroupTexts = {
  tennis: {
    unranked: ['Unranked', 'You are starting out, or play now and then.'],
    fourthSeries: ['4th series', 'You can serve, rally and play a full match.'],
    thirdSeries: ['3rd series', 'You are a solid club player, with spin and tactics.'],
    secondSeries: ['2nd series', 'You train hard and compete across your region.'],
    firstSeries: ['1st series', 'You are among the best in the country.'],
  },
  padel: {
    leisure: ['Leisure', 'From your first games (1) to steady rallies (3).'],
    intermediate: ['Intermediate', 'You use the glass, lob and take the net as a pair.'],
    elite: ['Elite', 'You have every shot and play high-level tournaments.'],
  },
  squash: {
    unranked: ['Unranked', 'You are starting out, or play now and then.'],
    fifthSeries: ['5th series', 'You play most weeks and can keep a rally going.'],
    fourthSeries: ['4th series', 'You hit to a length and get back to the T.'],
    thirdSeries: ['3rd series', 'You are a strong club player who competes often.'],
    secondSeries: ['2nd series', 'You are among the best in your region.'],
    firstSeries: ['1st series', 'You play at national or international level.'],
  },
  badminton: {
    unranked: ['Unranked', 'You are starting out, or play now and then.'],
    promotion: ['Promotion', 'You have the basic strokes and play most weeks.'],
    departmental: ['Departmental', 'You cover the court and play local tournaments.'],
    regional: ['Regional', 'You play fast, build points and train regularly.'],
    national: ['National', 'You are among the best in the country.'],
  },
  table_tennis: {
    departmental: ['Departmental', 'From beginners to solid club players. Unranked? Choose 5.'],
    regional: ['Regional', 'You master spin, with 1,300 points or more.'],
    national: ['National', 'You have a numbered place in the national ranking.'],
  },
};

const fr: GroupTexts = {
  tennis: {
    unranked: ['Non classé', 'Vous débutez, ou jouez de temps en temps.'],
    fourthSeries: ['4e série', 'Vous savez servir, échanger et jouer un match entier.'],
    thirdSeries: ['3e série', 'Vous avez un bon niveau de club, avec effets et tactique.'],
    secondSeries: ['2e série', 'Vous vous entraînez dur et enchaînez les tournois.'],
    firstSeries: ['1re série', 'Vous faites partie de l’élite du pays.'],
  },
  padel: {
    leisure: ['Loisir', 'Des premières parties (1) aux échanges réguliers (3).'],
    intermediate: ['Intermédiaire', 'Vous jouez avec les vitres, lobez et montez au filet à deux.'],
    elite: ['Élite', 'Vous avez tous les coups et jouez des tournois relevés.'],
  },
  squash: {
    unranked: ['Non classé', 'Vous débutez, ou jouez de temps en temps.'],
    fifthSeries: ['5e série', 'Vous jouez presque chaque semaine et tenez l’échange.'],
    fourthSeries: ['4e série', 'Vous trouvez la longueur et reprenez le T.'],
    thirdSeries: ['3e série', 'Vous avez un très bon niveau de club et jouez en tournoi.'],
    secondSeries: ['2e série', 'Vous faites partie de l’élite de votre région.'],
    firstSeries: ['1re série', 'Vous jouez au niveau national ou international.'],
  },
  badminton: {
    unranked: ['Non classé', 'Vous débutez, ou jouez de temps en temps.'],
    promotion: ['Promotion', 'Vous avez les coups de base et jouez presque chaque semaine.'],
    departmental: ['Départemental', 'Vous couvrez le terrain et jouez des tournois locaux.'],
    regional: ['Régional', 'Vous jouez vite, construisez le point et vous entraînez souvent.'],
    national: ['National', 'Vous faites partie de l’élite du pays.'],
  },
  table_tennis: {
    departmental: [
      'Départemental',
      'Des débuts au bon niveau de club. Sans classement ? Choisissez 5.',
    ],
    regional: ['Régional', 'Vous maîtrisez les effets, avec 1 300 points ou plus.'],
    national: ['National', 'Vous avez un numéro au classement national.'],
  },
};

export const LEVEL_GROUP_TEXTS: Localized<GroupTexts> = { en, fr };
