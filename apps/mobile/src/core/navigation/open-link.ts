import { create } from 'zustand';

export const useRequestedLink = create<{ link?: string }>(() => ({}));

/**
 * Opens one of the app's own URLs, such as `/orders/42`, over the current screen. The request waits
 * for the navigator, since a tapped notification may be what starts the app.
 */
export const openLink = (link: string): void => useRequestedLink.setState({ link });
