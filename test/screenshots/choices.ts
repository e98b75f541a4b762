/** The values that a comma-separated environment variable keeps, or all of them. */
export function chosen(variable, values) {
  const kept = process.env[variable]?.split(',');
  return values.filter((value) => !kept || kept.includes(String(value)));
}
