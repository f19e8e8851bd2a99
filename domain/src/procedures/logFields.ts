import { z } from 'zod';
import { ApiError, createTextSchema, dateSchema } from '../common';

export const MAX_LOG_FIELDS = 30;
export const MAX_LOG_TEXT_LENGTH = 1000;
const MAX_OPTIONS = 30;

export const LOG_FIELD_TYPES = ['text', 'number', 'select', 'date'] as const;
export type LogFieldType = (typeof LOG_FIELD_TYPES)[number];

function areDistinct(values: readonly string[]): boolean {
  return new Set(values.map(text => text.toLowerCase())).size === values.length;
}

const keySchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const logFieldSchema = z
  .object({
    key: keySchema,
    label: createTextSchema(80).min(1, 'Enter a label.'),
    type: z.enum(LOG_FIELD_TYPES),
    required: z.boolean(),
    options: z
      .array(createTextSchema(80).min(1))
      .max(MAX_OPTIONS, `Use at most ${MAX_OPTIONS} choices.`)
      .refine(areDistinct, 'Each choice must be different.'),
  })
  .refine(({ type, options }) => type !== 'select' || options.length >= 2, {
    path: ['options'],
    message: 'Enter at least two choices.',
  });
export type LogField = z.infer<typeof logFieldSchema>;

export const logFieldListSchema = z
  .array(logFieldSchema)
  .max(MAX_LOG_FIELDS, `Use at most ${MAX_LOG_FIELDS} fields.`)
  .superRefine((fields, context) => {
    for (const property of ['key', 'label'] as const) {
      const seenValues = new Set<string>();
      fields.forEach((field, index) => {
        const value = field[property].toLowerCase();
        if (seenValues.has(value)) {
          context.addIssue({
            code: 'custom',
            path: [index, property],
            message: `Another field has this ${property}.`,
          });
        }
        seenValues.add(value);
      });
    }
  });

export const logFieldsVersionSchema = z.int32().min(0);

/** One version of a program's field definitions. A saved version never changes. */
export const logFieldSetSchema = z.object({
  version: logFieldsVersionSchema,
  fields: logFieldListSchema,
});
export type LogFieldSet = z.infer<typeof logFieldSetSchema>;

/** The definitions of a program that has not saved any. */
export const INITIAL_LOG_FIELD_SET: LogFieldSet = { version: 0, fields: [] };

export const logFieldValuesSchema = z
  .record(
    keySchema,
    z.union([createTextSchema(MAX_LOG_TEXT_LENGTH), z.number()]).nullable(),
  )
  .refine(
    values => Object.keys(values).length <= MAX_LOG_FIELDS,
    `Use at most ${MAX_LOG_FIELDS} fields.`,
  );
export type LogFieldValues = z.infer<typeof logFieldValuesSchema>;
export type LogFieldAnswer = string | number;

/** Returns undefined for a blank value. 0 is an answer. */
export function getLogFieldAnswer(
  values: LogFieldValues,
  key: string,
): LogFieldAnswer | undefined {
  const value = values[key];
  if (typeof value === 'string') {
    return value.trim() || undefined;
  }
  return typeof value === 'number' ? value : undefined;
}

/** Returns a message if `answer` does not fit the type of `field`. */
export function getLogFieldTypeError(
  field: LogField,
  answer: LogFieldAnswer,
): string | undefined {
  switch (field.type) {
    case 'text':
      return typeof answer === 'string' ? undefined : 'Enter text.';
    case 'number':
      return Number.isFinite(answer)
        ? undefined
        : 'Enter a number, such as 1200 or 0.5.';
    case 'select':
      return field.options.some(option => option === answer)
        ? undefined
        : 'Pick one of the choices.';
    case 'date':
      return dateSchema.safeParse(answer).success ? undefined : 'Pick a date.';
  }
}

/** Validates `values` against `definitions`, and returns them without blanks. */
export function parseLogFieldValues(
  definitions: readonly LogField[],
  values: LogFieldValues,
): LogFieldValues {
  const answers: LogFieldValues = {};
  for (const field of definitions) {
    const answer = getLogFieldAnswer(values, field.key);
    if (answer !== undefined) {
      const message = getLogFieldTypeError(field, answer);
      if (message) {
        throw new ApiError(422, 'invalid_field', `${field.label}: ${message}`);
      }
      answers[field.key] = answer;
    } else if (field.required) {
      throw new ApiError(422, 'missing_field', `Fill in “${field.label}”.`);
    }
  }

  const unknownKey = Object.keys(values).find(
    key => !definitions.some(field => field.key === key),
  );
  if (unknownKey) {
    throw new ApiError(
      422,
      'unknown_field',
      `This log has no field “${unknownKey}”.`,
    );
  }
  return answers;
}
