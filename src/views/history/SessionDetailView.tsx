import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { SectionTitle } from '~/atoms/SectionTitle';
import { ClipCard } from '~/components/clips/ClipCard';
import { AttemptComparison } from '~/components/read/AttemptComparison';
import { PuttPlot } from '~/components/read/PuttPlot';
import { ReadDetails } from '~/components/read/ReadDetails';
import { ReadSummary } from '~/components/read/ReadSummary';
import type { SessionRecord } from '~/core/session/types';
import { useFormat } from '~/hooks/useFormat';

const MIN_THREE_COLUMN_WINDOW_WIDTH = 390;

export function SessionDetailView({ record }: { readonly record: SessionRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useWindowDimensions().width < MIN_THREE_COLUMN_WINDOW_WIDTH;
  const { session, result, attempt, clips } = record;
  const createdAt = new Date(session.createdAt);
  const facts = [
    format.day(createdAt),
    format.time(createdAt),
    format.stimp(session.stimp),
    t('session.scanned', { percent: format.percent(Math.floor(result.coveragePct)) }),
  ];

  return (
    <>
      <View>
        {session.label !== null && <AppText variant="label">{session.label}</AppText>}
        <AppText variant="caption" color="muted">
          {facts.join(' · ')}
        </AppText>
      </View>
      {attempt ? (
        <AttemptComparison record={record} />
      ) : (
        <PuttPlot ball={session.ballPos} hole={session.holePos} result={result} />
      )}
      <Card>
        <ReadSummary result={result} columnCount={isNarrow ? 2 : 3} />
      </Card>
      {clips.length > 0 && <SectionTitle title={t('clip.title')} />}
      {clips.map((clip) => (
        <ClipCard key={clip.id} clip={clip} />
      ))}
      <SectionTitle title={t('session.details')} />
      <Card>
        <ReadDetails result={result} />
      </Card>
    </>
  );
}
