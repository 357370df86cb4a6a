/** The AR view's canvas. Its `data-walking` and `data-current` attributes are `true` or `false`. */
export const AR_CANVAS_ID = 'simulated-green';

/** Pauses and resumes the camera's walk. */
export const PAUSE_KEY = 'F8';
