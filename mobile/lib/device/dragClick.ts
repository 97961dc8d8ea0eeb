/** On a phone, a gesture that starts has already cancelled the press beneath it. */
export function ignoreClickOfDrag(): void {}
