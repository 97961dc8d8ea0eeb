const LONGEST_STEM = 50;

/** "Cash in Europe 2026-12-31.csv", without the characters that a file system or a file address would read. */
export function fileNameOf(viewName: string, day: string, extension: string): string {
  const words = viewName.replace(/[^\p{L}\p{M}\p{N}()'’&+-]+/gu, ' ').trim();
  const stem = [...words].slice(0, LONGEST_STEM).join('').trim();
  return `${stem || 'View'} ${day}.${extension}`;
}
