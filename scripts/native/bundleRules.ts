export interface BundledModule {
  /** Relative to the repository. */
  path: string;
  source: string;
}

const NOT_FOR_PHONES = [
  /^(server|web|scripts|bench|e2e)\//,
  /^(src|core)\/.*(\.web\.|\.test\.|\/testing\/)/,
  /node_modules\/(react-native-web|react-dom|maplibre-gl|fastify|kysely|pg|socket\.io|ws)\//,
];

/** Node and browsers have these, so no test would notice. Hermes and React Native may not. */
const MISSING_FROM_HERMES =
  /\.toSorted\(|\b(?:Object|Map)\.groupBy\(|\bstructuredClone\(|\bAbortSignal\.(?:any|timeout)\(|\bcrypto\.randomUUID\(|\bIntl\.(?:Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames)\(/;

/** React Native imports its own `structuredClone`, and uuid tests for `randomUUID` first. */
const REVIEWED = /node_modules\/(react-native|uuid)\//;

export function bundleProblems(modules: BundledModule[]): string[] {
  return modules.flatMap(({ path, source }) => {
    if (NOT_FOR_PHONES.some((rule) => rule.test(path))) return `${path} is not for phones`;
    const call = REVIEWED.test(path) ? null : MISSING_FROM_HERMES.exec(source);
    return call ? `${path} calls ${call[0]}), which Hermes lacks` : [];
  });
}
