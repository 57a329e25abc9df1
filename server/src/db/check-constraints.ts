/** Builds the SQL of a check constraint that limits `column` to `values`. */
export function buildEnumCheck(column: string, values: readonly string[]): string {
  return `"${column}" IN (${values.map((value) => `'${value}'`).join(', ')})`;
}
