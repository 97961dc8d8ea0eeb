import type { Page } from '@playwright/test';

/** Notes every text, label, placeholder and field value that the page ever holds, so a single frame is caught too. */
function noteEverything(): void {
  const ATTRIBUTES = ['aria-label', 'aria-valuetext', 'aria-description', 'placeholder', 'title', 'alt'];
  const seen = new Set<string>();

  function note(node: Node): void {
    if (node instanceof HTMLStyleElement || node instanceof HTMLScriptElement) return;
    if (node instanceof Text && node.parentElement?.tagName !== 'STYLE') seen.add(node.data);
    if (node instanceof Element) ATTRIBUTES.forEach((name) => seen.add(node.getAttribute(name) ?? ''));
    node.childNodes.forEach(note);
  }

  function noteFields(): void {
    for (const field of document.querySelectorAll<HTMLInputElement>('input:not([type=password]), textarea'))
      seen.add(field.value);
  }

  new MutationObserver((changes) => {
    for (const { type, target, addedNodes } of changes)
      (type === 'childList' ? [...addedNodes] : [target]).forEach(note);
    noteFields();
  }).observe(document, { subtree: true, childList: true, characterData: true, attributeFilter: ATTRIBUTES });

  Object.assign(window, {
    takeSeen(): string[] {
      noteFields();
      const texts = [...seen];
      seen.clear();
      return texts;
    },
  });
}

/** Call before the page opens. The function that it gives returns what appeared since it was last called. */
export async function watchTexts(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(noteEverything);
  return () => page.evaluate<string[]>('takeSeen()');
}

/** Totals hold no telltale digits, so these catch anything shaped like an amount. */
export const AMOUNT_SHAPES = [
  /[$€£¥]\s?[-−+]?\d/,
  /\b(USD|EUR|GBP|CHF)\s[-−+]?\d[\d,]*(?![\d.,]*\s?[a-zA-Z%])/,
  /\d,\d{3}(?!\d| (rows|transactions|valuations|values|rates|closes))/,
  /\d(\.\d+)?[KMB]\b/,
  /(?<![\d.])\d{5,}/,
  /(?<![\d.])\d+\.\d\d(?![\d%]| points?)/,
];
