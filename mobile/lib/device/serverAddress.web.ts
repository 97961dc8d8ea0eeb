export const serverAddressIsEditable = false;

/** The web build always talks to the server that served it. */
export async function readServerAddress(): Promise<string> {
  return window.location.origin;
}

export async function saveServerAddress(): Promise<void> {}
