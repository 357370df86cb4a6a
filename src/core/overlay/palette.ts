/** Colours drawn on the green. The theme takes them from here, so that the HUD matches. */
export const overlayPalette = {
  line: '#87fbff',
  aim: '#ffd166',
  guess: '#b592ff',
  uncertain: '#a9c0c9',
  ball: '#ffffff',
  /** From flat to full colour, evenly spaced. */
  heatmap: ['#2f7bff', '#2fd9e0', '#ffe14d', '#ff8a2b', '#f0306a'],
} as const;
