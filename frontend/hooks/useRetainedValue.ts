import { useState } from 'react';

/** Returns the last non-null `value`, so that a sheet keeps its content while it slides out. `value` must be stable. */
export function useRetainedValue<T>(value: T | null): T | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
