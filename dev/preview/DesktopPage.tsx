import type { CSSProperties, ReactElement } from 'react';

import { PAUSE_KEY } from './controls';
import { SCENARIOS, type ScenarioName } from './scenarios';

import { colors, radii, spacing } from '~/theme';

const PHONE_SIZE = { width: 390, height: 844 } as const;

/**
 * The app in a frame of its own, so that its window has the size of a phone, beside the scenarios.
 * The frame adds `framed` to the URL, since a browser refuses to nest a page in itself.
 */
export function DesktopPage({ scenarioName }: { scenarioName: ScenarioName }): ReactElement {
  return (
    <main style={styles.page}>
      <iframe title="Breakline" src={`?scenario=${scenarioName}&framed`} style={styles.phone} />
      <nav aria-label="Scenarios" style={styles.picker}>
        <h1 style={styles.heading}>Simulated phone</h1>
        <p style={styles.note}>
          The camera walks the putt by itself. Drag the green to look around, and press {PAUSE_KEY}{' '}
          to pause the walk.
        </p>
        <div style={styles.links}>
          {Object.entries(SCENARIOS).map(([name, { description }]) => (
            <a
              key={name}
              href={`?scenario=${name}`}
              title={description}
              aria-current={name === scenarioName}
              style={{ ...styles.link, ...(name === scenarioName && styles.currentLink) }}>
              {name}
            </a>
          ))}
        </div>
        <p style={styles.note}>{SCENARIOS[scenarioName].description}</p>
      </nav>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    background: '#070d11',
    color: colors.text,
    font: '13px/1.5 system-ui, sans-serif',
  },
  phone: {
    ...PHONE_SIZE,
    maxHeight: `calc(100vh - ${spacing.lg}px)`,
    flexShrink: 0,
    border: `1px solid ${colors.border}`,
    borderRadius: spacing.xxl,
  },
  picker: { width: 300 },
  heading: { margin: 0, fontSize: 20 },
  note: { color: colors.muted },
  links: { display: 'flex', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    padding: `${spacing.xs}px ${spacing.md}px`,
    borderRadius: radii.control,
    background: colors.surface,
    color: colors.text,
    textDecoration: 'none',
  },
  currentLink: { background: colors.primary, color: colors.onPrimary },
} satisfies Record<string, CSSProperties>;
