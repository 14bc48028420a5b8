/** The props of a dialog or sheet that sends one match command. It is visible while mounted. */
import type { Match } from '@tamis/shared/api/matches';

export interface MatchDialogProps {
  match: Match;
  onClose: () => void;
  /** Called when the command succeeds. */
  onSent?: () => void;
}
