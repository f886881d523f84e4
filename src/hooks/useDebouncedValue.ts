import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 150;

/** Follows `value` once it has stopped changing, so that typing sends one request. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
};
