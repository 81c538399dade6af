/** Compares versions such as 1.9.0 and 1.10.0 number by number. */
export function isOlderVersion(version: string, than: string): boolean {
  const others = than.split('.');
  const gaps = version.split('.').map((part, index) => parseInt(part, 10) - Number(others[index]));
  return (gaps.find((gap) => gap !== 0) ?? 0) < 0;
}
