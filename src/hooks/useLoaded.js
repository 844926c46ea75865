import { useEffect, useState } from 'react';

const loaded = new Map();

/**
 * What `load`, a function that calls `import()`, resolves to, or null until then.
 * The load waits for the first frame, so that the screen is drawn and takes taps without it.
 */
export default function useLoaded(load) {
  const [module, setModule] = useState(() => loaded.get(load) ?? null);
  useEffect(() => {
    if (module) return undefined;
    let timer;
    async function join() {
      loaded.set(load, await load());
      setModule(loaded.get(load));
    }
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(join);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [load, module]);
  return module;
}
