import { Platform, type View } from 'react-native';

/** A browser announces a dialog by its name, which a library's `Modal` may give no way to set. */
export function nameDialogAround(view: View | null, name: string): void {
  if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
  view.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
