/** A phone has the app installed. */
export function keepAppOffline(): void {}
