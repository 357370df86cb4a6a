import { startOfDay } from 'date-fns/startOfDay';

import type { SessionRecord } from '~/core/session/types';

export interface DaySection {
  readonly key: string;
  /** Midnight in the phone's time zone. */
  readonly day: Date;
  readonly data: SessionRecord[];
}

/** `records` must be sorted by time. */
export function groupByDay(records: readonly SessionRecord[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const record of records) {
    const day = startOfDay(record.session.createdAt);
    const key = day.toISOString();
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.data.push(record);
    } else {
      sections.push({ key, day, data: [record] });
    }
  }
  return sections;
}
