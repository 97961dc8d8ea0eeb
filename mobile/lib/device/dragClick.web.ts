const swallow = (event: Event): void => event.stopPropagation();

/** Call as a drag ends. A mouse that lets go then clicks whatever the drag began on. */
export function ignoreClickOfDrag(): void {
  window.addEventListener('click', swallow, { capture: true });
  window.addEventListener('pointerdown', stop, { capture: true, once: true });
  setTimeout(stop);
}

function stop(): void {
  window.removeEventListener('click', swallow, { capture: true });
}
