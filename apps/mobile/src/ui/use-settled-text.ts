import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** The text once typing pauses, or undefined when it is blank. */
export function useSettledText(text: string): string | undefined {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled.trim() || undefined;
}
