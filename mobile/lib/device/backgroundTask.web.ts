// A closed page runs nothing, and shows no reports either.

export function defineBackgroundTask(): void {}

export async function keepBackgroundTask(): Promise<void> {}
