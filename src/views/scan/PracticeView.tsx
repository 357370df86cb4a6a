import { useState, type ReactNode } from 'react';

import { ComparisonView } from './ComparisonView';
import { LookAgainView } from './LookAgainView';
import { MyReadView } from './MyReadView';
import type { ReadViewProps } from './ReadView';
import { ResultView } from './ResultView';

import { DiscardDialog } from '~/components/hud/DiscardDialog';
import { useScan } from '~/contexts/ScanContext';
import type { ReadValues } from '~/core/putt/types';
import { useDiscardGuard } from '~/hooks/scan/useDiscardGuard';
import type { GuessForm } from '~/hooks/scan/useGuessForm';
import { useReadSession } from '~/hooks/scan/useReadSession';

interface PracticeViewProps extends ReadViewProps {
  readonly form: GuessForm;
}

/** A computed read in practice mode: the golfer's own read first, then the comparison. */
export function PracticeView({ computation, read, heatmap, form }: PracticeViewProps): ReactNode {
  const { controller } = useScan();
  const session = useReadSession(computation, read);
  const [isGreenShown, setIsGreenShown] = useState(false);
  const guard = useDiscardGuard(session.record !== null && !session.isSaved);
  const showGreen = (): void => setIsGreenShown(true);
  const hideGreen = (): void => setIsGreenShown(false);
  const startNextPutt = (): void => guard.runGuarded(() => controller.startNextPutt());
  const rescan = (): void => guard.runGuarded(() => controller.rescan());

  function submitGuess(guess: ReadValues): void {
    session.submitGuess(guess);
    form.reset();
  }

  if (session.record === null) {
    return isGreenShown ? (
      <LookAgainView onBack={hideGreen} />
    ) : (
      <MyReadView form={form} onLookAgain={showGreen} onSubmit={submitGuess} />
    );
  }
  return (
    <>
      {isGreenShown ? (
        <ResultView
          read={read}
          session={session}
          heatmap={heatmap}
          onBack={hideGreen}
          onRescan={rescan}
          onNextPutt={startNextPutt}
        />
      ) : (
        <ComparisonView
          record={session.record}
          session={session}
          onSeeOnGreen={showGreen}
          onNextPutt={startNextPutt}
        />
      )}
      <DiscardDialog guard={guard} />
    </>
  );
}
