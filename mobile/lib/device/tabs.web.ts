/** Runs `work` in one tab at a time. Plain HTTP has no Web Locks; idempotency keys still keep edits single there. */
export async function inOneTab<Result>(lock: string, work: () => Promise<Result>): Promise<Result> {
  return navigator.locks ? navigator.locks.request(`family-office.${lock}`, work) : work();
}

export function onChangeInOtherTab(storageKey: string, handler: () => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key === storageKey || key === null) handler();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
