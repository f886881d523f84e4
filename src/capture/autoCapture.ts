export const STABLE_DURATION_MS = 800;
