import { useEffect, useState } from 'react';
import { useSetParams } from '../core/navigation/use-set-params';
import { useSettledText } from '../ui/use-settled-text';

interface Search {
  text: string;
  setText: (text: string) => void;
  q: string | undefined;
}

/** Typing sets the screen's `q` parameter, and a link that brings another `q` sets the text. */
export function useSearchParam(param: string | undefined): Search {
  const setParams = useSetParams<{ q: string }>();
  const [text, setText] = useState(param ?? '');
  const q = useSettledText(text);
  useEffect(() => setParams({ q }), [q, setParams]);

  const [lastParam, setLastParam] = useState(param);
  if (param !== lastParam) {
    setLastParam(param);
    if (param && param !== q) setText(param);
  }
  return { text, setText, q };
}
