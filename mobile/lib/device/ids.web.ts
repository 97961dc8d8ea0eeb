/** A version 4 UUID. Browsers hide `crypto.randomUUID` on plain HTTP, as when a phone opens a laptop's server. */
export function newId(): string {
  const randomDigit = (): number => crypto.getRandomValues(new Uint8Array(1))[0]! % 16;
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) =>
    (slot === 'x' ? randomDigit() : 8 + (randomDigit() % 4)).toString(16),
  );
}
