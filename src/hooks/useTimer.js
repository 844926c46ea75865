import { useEffect, useRef } from 'react';

/** Calls `run` when `trigger` has kept one truthy value for `ms`, which may be a function that is asked at the start. */
export default function useTimer(trigger, ms, run) {
  const latest = useRef();
  latest.current = { ms, run };
  useEffect(() => {
    if (!trigger) return undefined;
    const wait = latest.current.ms;
    const timer = setTimeout(() => latest.current.run(), typeof wait === 'function' ? wait() : wait);
    return () => clearTimeout(timer);
  }, [trigger]);
}
