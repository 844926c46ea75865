import { useEffect, useRef } from 'react';

/** Calls `run` when `trigger` has kept one truthy value for `ms`. */
export default function useTimer(trigger, ms, run) {
  const latest = useRef(run);
  latest.current = run;
  useEffect(() => {
    if (!trigger) return undefined;
    const timer = setTimeout(() => latest.current(), ms);
    return () => clearTimeout(timer);
  }, [trigger, ms]);
}
