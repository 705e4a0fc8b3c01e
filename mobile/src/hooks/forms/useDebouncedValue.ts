import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 300;

/** Returns `value` once it has stopped changing, for requests that follow typed text. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}
