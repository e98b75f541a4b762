import { Text } from '@hecang/mobile/src/ui/Text';
import { Touchable } from '@hecang/mobile/src/ui/Touchable';
import { useState, type ReactNode } from 'react';
import { DevSheet } from './dev-sheet';
import { IncomingSms } from './incoming-sms';

/** Folded, it fits in the page's margin and covers no control. */
export function DevPanel(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label="开发面板"
        onPress={() => setOpen(true)}
        className="absolute right-0 top-1/3 w-4 items-center rounded-l-md bg-gold py-2"
      >
        <Text size="caption" tone="on-primary" allowFontScaling={false} className="text-center">
          开发
        </Text>
      </Touchable>
      <IncomingSms />
      {open && <DevSheet onClose={() => setOpen(false)} />}
    </>
  );
}
