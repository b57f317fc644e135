/** Longer than the longest text that any action accepts, which is 100 KB of HTML. */
const OVERSIZED_TEXT = 'a'.repeat(200_000);
const OVERSIZED_ITEM_COUNT = 5_000;

interface InputVariant {
  path: string;
  input: unknown;
}

type ListReplacements = (value: unknown, path: string) => unknown[];

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !(value instanceof Date);
}

/** Returns copies of `value` in which exactly one part, at any depth, is replaced. */
function listVariants(value: unknown, path: string, list: ListReplacements): InputVariant[] {
  const variants = list(value, path).map((input) => ({ path, input }));
  if (!isContainer(value)) return variants;

  const childVariants = Object.entries(value).flatMap(([key, child]) =>
    listVariants(child, `${path}.${key}`, list).map((variant) => ({
      path: variant.path,
      input: Array.isArray(value)
        ? value.with(Number(key), variant.input)
        : { ...value, [key]: variant.input },
    })),
  );
  return [...variants, ...childVariants];
}

/** Each has one value of the wrong type, or one id that is a path. */
export function listMalformedInputs(input: unknown): InputVariant[] {
  return listVariants(input, 'input', (value, path) => {
    if (isContainer(value)) return ['text'];
    // A Firestore `Timestamp` is recognized by its `toDate`.
    const wrongType = { toDate: true };
    return /(Id|Key)$/.test(path) ? [wrongType, '../users/mira'] : [wrongType];
  });
}

/** Each has one oversized text, list or number. */
export function listOversizedInputs(input: unknown): InputVariant[] {
  return listVariants(input, 'input', (value) => {
    if (Array.isArray(value)) return [Array<unknown>(OVERSIZED_ITEM_COUNT).fill(value[0])];
    if (isContainer(value)) return [];
    return [typeof value === 'number' ? Number.MAX_VALUE : OVERSIZED_TEXT];
  });
}
