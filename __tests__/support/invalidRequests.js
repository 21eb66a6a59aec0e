const OVERSIZED_TEXT = 'a'.repeat(200_000);
const OVERSIZED_ARRAY_LENGTH = 2_000;

const isContainer = (value) => value !== null && typeof value === 'object';

/** Returns a `[path, copy]` pair for each value nested in `data`, with that one value replaced. */
function replaceEachValue(data, getReplacement) {
  return Object.entries(data).flatMap(([key, value]) => {
    const copyWith = (newValue) => Object.assign(structuredClone(data), { [key]: newValue });
    const nestedPairs = isContainer(value) ? replaceEachValue(value, getReplacement) : [];
    return [
      [key, copyWith(getReplacement(value))],
      ...nestedPairs.map(([path, nestedCopy]) => [`${key}.${path}`, copyWith(nestedCopy)]),
    ];
  });
}

/** Derives `[description, request]` pairs with a wrong shape or type from a valid request. */
export function buildMalformedRequests(request) {
  const idNames = Object.keys(request).filter((name) => name.endsWith('Id'));
  return [
    ['null', null],
    ['string', 'text'],
    ['array', [request]],
    ['unknown field', { ...request, unknownField: true }],
    ...idNames.map((name) => [`path in ${name}`, { ...request, [name]: 'a/b/c' }]),
    ...replaceEachValue(request, () => ({ unexpected: true })),
  ];
}

/** Derives `[description, request]` pairs with one huge text or array from a valid request. */
export function buildOversizedRequests(request) {
  const enlargeValue = (value) =>
    Array.isArray(value) ? Array(OVERSIZED_ARRAY_LENGTH).fill(value[0] ?? 'a') : OVERSIZED_TEXT;
  return [
    ['unknown field', { ...request, unknownField: OVERSIZED_TEXT }],
    ...replaceEachValue(request, enlargeValue),
  ];
}
