import { useEffect, useState } from 'react';

/** Seconds left, and a way to start. It goes by the clock, as timers rest in the background. */
export function useCountdown(): [number, (seconds: number) => void] {
  const [{ endsAt, left }, setCountdown] = useState({ endsAt: 0, left: 0 });
  const running = left > 0;
  useEffect(() => {
    if (!running) return undefined;
    const timer = setInterval(() => {
      setCountdown({ endsAt, left: Math.max(Math.round((endsAt - Date.now()) / 1000), 0) });
    }, 1000);
    return () => clearInterval(timer);
  }, [endsAt, running]);
  return [left, (seconds) => setCountdown({ endsAt: Date.now() + seconds * 1000, left: seconds })];
}
