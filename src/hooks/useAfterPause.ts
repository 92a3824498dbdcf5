import {useEffect, useState} from 'react';

/** A value once it has stayed the same for a moment, and nothing until then. */
export function useAfterPause<Value>(value: Value, pauseMs: number): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled === value ? value : undefined;
}

/** "0" and "1,2" are on the way to good numbers, so a field complains only when the typing stops. */
export const TYPING_PAUSE_MS = 600;

/** What has just appeared under a finger must not take the second half of a double tap. */
export const DOUBLE_TAP_MS = 350;
