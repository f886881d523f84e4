export interface Connectivity {
  /** Calls `listener` with the current state and on each change; returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type HapticEffect = 'capture' | 'selection' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface Device {
  /** An opaque identifier for the signed-out quota. */
  getId(): Promise<string>;
  /** BCP 47 tags in the user's order of preference, such as `de-AT`. */
  getLanguageTags(): string[];
  /** ISO 4217 codes of the user's region, in order of preference. */
  getCurrencyCodes(): string[];
  /** An IANA name, such as `Europe/Vienna`. */
  getTimeZone(): string;
  getAppVersion(): string;
}
