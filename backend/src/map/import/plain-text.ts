/** A name or a credit from a file, as one line that can be stored and drawn. */
export function plainText(value: unknown, maxLength: number): string | undefined {
  if (typeof value !== 'string') {
    return undefined;
  }
  const line = value.normalize().replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
  return [...line.trim()].slice(0, maxLength).join('') || undefined;
}
