import { useState } from 'react';

import { useSettings } from '~/contexts/SettingsContext';
import {
  editGuess,
  INITIAL_GUESS_DRAFT,
  resolveGuess,
  type GuessDraft,
  type GuessEdit,
} from '~/core/guess/guessDraft';
import type { ScoreDimension } from '~/core/practice/scoreAttempt';
import type { ReadValues } from '~/core/putt/types';

export interface GuessForm {
  readonly draft: GuessDraft;
  /** Null while a field holds invalid text. */
  readonly guess: ReadValues | null;
  edit(dimension: ScoreDimension, edit: GuessEdit): void;
  reset(): void;
}

export function useGuessForm(): GuessForm {
  const { units } = useSettings().settings;
  const [draft, setDraft] = useState(INITIAL_GUESS_DRAFT);
  return {
    draft,
    guess: resolveGuess(draft, units),
    edit: (dimension, edit) => setDraft((current) => editGuess(current, dimension, edit, units)),
    reset: () => setDraft(INITIAL_GUESS_DRAFT),
  };
}
