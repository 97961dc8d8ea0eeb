/** A phone has the app installed, so it opens offline as it is. */
export function prepareOfflineLaunch(): void {}
