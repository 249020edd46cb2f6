import { useCallback, useEffect, useState } from 'react';

/** Like `useState`, but the value returns to null `lifetimeMs` after it was last set. */
export function useExpiringState<Value>(
  lifetimeMs: number,
): [Value | null, (value: Value) => void] {
  // Each update is a new object, so setting an equal value also restarts the timer.
  const [entry, setEntry] = useState<{ value: Value } | null>(null);
  const setValue = useCallback((value: Value) => setEntry({ value }), []);

  useEffect(() => {
    if (!entry) return;
    const timer = setTimeout(() => setEntry(null), lifetimeMs);
    return () => clearTimeout(timer);
  }, [entry, lifetimeMs]);

  return [entry && entry.value, setValue];
}
