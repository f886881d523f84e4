const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Schedules `onRetry` with exponential backoff. Jitter keeps clients from returning all at once. */
export const createBackoff = (onRetry: () => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  return {
    scheduleRetry: () => {
      clearTimeout(timer);
      timer = setTimeout(onRetry, delayMs * (0.5 + Math.random() / 2));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset: () => {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
};
