/** A page has no say over the browser's tab previews. */
export function hideFromAppSwitcher(): () => void {
  return () => {};
}
