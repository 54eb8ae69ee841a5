/** Whether a write failed because the row that it refers to, such as its account, is gone. */
export function isMissingParent(error: unknown): boolean {
  const code = (error as { code?: unknown } | undefined)?.code;
  return code === 'SQLITE_CONSTRAINT_FOREIGNKEY' || code === '23503';
}
