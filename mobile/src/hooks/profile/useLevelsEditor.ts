/** The draft of the sports played and their levels. */
import { SPORTS, type Sport } from '@tamis/shared/constants/sports';
import { levelsProblem } from '@tamis/shared/utils/profile';
import { useMe } from '../../contexts/MeContext';
import { check, useEditor, type Editor } from './useEditor';

/** A ladder index for each sport played. */
export type LevelsDraft = Partial<Record<Sport, number>>;

export function useLevelsEditor(): Editor<LevelsDraft> {
  const saved: LevelsDraft = Object.fromEntries(
    useMe().levels.map(({ sport, ladderIndex }) => [sport, ladderIndex]),
  );

  return useEditor(saved, (draft, { call }) => {
    const levels = SPORTS.flatMap((sport) => {
      const ladderIndex = draft[sport];
      return ladderIndex === undefined ? [] : { sport, ladderIndex };
    });
    check(levelsProblem(levels));
    return call('PUT /me/levels', { body: { levels } });
  });
}
