import { startTransition, useEffect, useState } from 'react';

/** Follows `value` a frame late. `useDeferredValue` may render before that frame is painted. */
export function useAfterPaint<Value extends object>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
