import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DELAY_MS = 150;

export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DELAY_MS), []);
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, scheduleUpdate]);
  return debouncedValue;
}
