// A phone runs one copy of the app, so there is no other tab to wait for or to hear from.

export function inOneTab<Result>(_lock: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}

export function onChangeInOtherTab(_storageKey: string, _handler: () => void): () => void {
  return () => {};
}
