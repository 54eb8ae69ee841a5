const GROUPED = /^([1-9]\d{0,2}(?:([,.])\d{3})(?:\2\d{3})*)(?:(?!\2)[,.](\d{1,2}))?$/;
const PLAIN = /^(\d+)(?:[,.](\d{0,2}))?$/;

/**
 * Money as people type it: "1,500", "1 500", "1.500" and "€1500" are the same amount, and "12,5"
 * is twelve and a half. Null for anything else.
 */
export function parseAmount(typed: string): number | null {
  const text = typed.replace(/[\s'’]|^\s*[€$£¥]|[€$£¥]\s*$/g, '');
  const grouped = GROUPED.exec(text);
  if (grouped) {
    return Number(`${grouped[1]?.replace(/[,.]/g, '')}.${grouped[3] ?? 0}`);
  }
  const plain = PLAIN.exec(text);
  return plain ? Number(`${plain[1]}.${plain[2] || 0}`) : null;
}
