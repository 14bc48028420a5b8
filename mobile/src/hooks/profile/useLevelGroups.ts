/** A sport's ladder in its federation's groups, each with a name and a plain explanation. */
import { LADDER_GROUPS, LADDERS, type Sport } from '@tamis/shared/constants/sports';
import { levelName } from '@tamis/shared/utils/sports';
import { LEVEL_GROUP_TEXTS } from '../../i18n/texts/levelGroups';
import { useLocale } from '../useLocale';

interface LevelGroup {
  title: string;
  help: string;
  levels: { ladderIndex: number; name: string }[];
}

export function useLevelGroups(sport: Sport): LevelGroup[] {
  const locale = useLocale();
  const labels: Record<string, string[]> = LADDER_GROUPS[sport];
  return Object.entries(LEVEL_GROUP_TEXTS[locale][sport]).map(([group, [title, help]]) => ({
    title,
    help,
    levels: (labels[group] ?? []).map((label) => ({
      ladderIndex: LADDERS[sport].indexOf(label),
      name: levelName(label, locale),
    })),
  }));
}
