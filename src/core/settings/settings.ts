export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
  readonly stimp: number;
  readonly units: UnitSystem;
  readonly heatSensitivity: number;
  /** A locale tag, or null to follow the system. */
  readonly language: string | null;
  readonly competitionNoticeAccepted: boolean;
  readonly scanGuideSeen: boolean;
}

export const STIMP_RANGE = { min: 6, max: 14, step: 0.5 } as const;
export const HEAT_SENSITIVITY_RANGE = { min: 1, max: 5, step: 1 } as const;

export function createDefaultSettings(units: UnitSystem): Settings {
  return {
    stimp: 10,
    units,
    heatSensitivity: 3,
    language: null,
    competitionNoticeAccepted: false,
    scanGuideSeen: false,
  };
}

/** The slope at which the heatmap reaches its last colour. */
export function getFullColorSlopePct(heatSensitivity: number): number {
  return 6 - heatSensitivity;
}
