import fc from 'fast-check';

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', '甲\0乙', '\ud83d', '甲\udc00乙', '\u202e\u200b', '📈', '\r\nX-Forged: 1'],
  ...["'; --", '%', '_', '\\', '(', '[', '*', '&|!:', '{"a"}', '<script>', '=1+1', '../..'],
  ...['__proto__', 'constructor', 'null', 'NaN', '甲'.repeat(5_000)],
];
const FIGURES = [
  ...['0', '-1', '1', '0.01', '0.0001', '.5', '1.', '1e9', '１００', '1,000', '32768', '999999'],
  ...['99999999.9999', '999999999.99', '2147483648', '999999999999999999', '9'.repeat(30)],
];
const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1969-12-31',
  '2012-12-31',
  '2026-02-30',
  '2026-03-04',
  '2026-03-07',
  '2027-12-31',
  '2099-01-01',
  '9999-12-31',
];
const TIMES = ['00:00:00Z', '23:59:59.999999999-23:59', '00:00:00+23:59', '10:00:00+08:00'];
const NUMBERS = [0, -1, 0.5, 32_768, 2 ** 31, 2 ** 53 - 1, 1e308];

const oneOf = (values) => fc.constantFrom(...values);
const instants = fc.tuple(oneOf(DATES), oneOf(TIMES)).map((parts) => parts.join('T'));

export const awkwardText = oneOf([...AWKWARD_TEXTS, ...FIGURES, ...DATES]);

/** Whatever a careless or curious client might put anywhere. */
export const anyValue = fc.oneof(
  oneOf(AWKWARD_TEXTS),
  oneOf([...FIGURES, ...DATES]),
  oneOf([...NUMBERS, undefined, null, true, [], {}, [null], ['1', '2']]),
  fc.jsonValue({ maxDepth: 2 }),
);

const patterns = new Map();

function textFor({ format, pattern, maxLength = 40 }) {
  if (format === 'date') return oneOf(DATES);
  if (format === 'date-time') return instants;
  // fast-check cannot generate from a lookaround or a Unicode property.
  if (pattern && !/\(\?[=!<]|\\p/.test(pattern)) {
    if (!patterns.has(pattern))
      patterns.set(pattern, fc.stringMatching(new RegExp(pattern), { size: 'medium' }));
    return patterns.get(pattern);
  }
  return oneOf([...AWKWARD_TEXTS, ...FIGURES, '甲'.repeat(maxLength)]);
}

/**
 * Values at the edges of what a JSON Schema allows, which get past validation to the code behind.
 * Where there is a valid `sample`, only one part of it changes.
 */
export function valueFor(schema, sample) {
  const forms = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (forms) return fc.oneof(...forms.map((form) => valueFor(form)));
  if ('const' in schema || schema.enum) return oneOf(schema.enum ?? [schema.const]);
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number') {
    return oneOf([schema.minimum ?? 1, schema.maximum ?? 1, 7, 31, ...NUMBERS]);
  }
  if (schema.type === 'array') {
    if (!sample?.length) return fc.array(valueFor(schema.items), { maxLength: 3 });
    const changed = valueFor(schema.items, sample[0]).map((item) => sample.with(0, item));
    return fc.oneof(changed, changed, oneOf([[], [...sample, ...sample]]));
  }
  if (schema.type !== 'object') return textFor(schema);
  const fields = Object.entries(schema.properties).map(([name, field]) => [
    name,
    valueFor(field, sample?.[name]),
  ]);
  if (!sample)
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  return fc.oneof(
    ...fields.map(([name, values]) => values.map((value) => ({ ...sample, [name]: value }))),
  );
}
