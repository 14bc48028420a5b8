/** The five sports, each with the player's level if they play it. */
import { SPORTS } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import type { Editor } from '../../hooks/profile/useEditor';
import type { LevelsDraft } from '../../hooks/profile/useLevelsEditor';
import { Column } from '../ui';
import { SportRow } from './SportRow';

export function LevelsFields({ editor }: { editor: Editor<LevelsDraft> }): ReactNode {
  return (
    <Column>
      {SPORTS.map((sport) => (
        <SportRow
          key={sport}
          sport={sport}
          value={editor.draft[sport]}
          onChange={(ladderIndex) => editor.edit({ [sport]: ladderIndex })}
        />
      ))}
    </Column>
  );
}
