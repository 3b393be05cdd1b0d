/** Text that was cut inside an emoji has an unpaired surrogate, which URL encoding rejects. */
export function removeUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '');
}
