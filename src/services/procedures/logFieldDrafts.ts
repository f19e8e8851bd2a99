import {
  LOG_FIELD_TYPES,
  logFieldListSchema,
  type Catalog,
  type LogField,
  type LogFieldSet,
} from '@wardtally/domain';
import { z } from 'zod';

/** A field in the coordinator's editor, where `options` has one choice a line. */
const fieldDraftSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(LOG_FIELD_TYPES),
  required: z.boolean(),
  options: z.string(),
});
export type LogFieldDraft = z.infer<typeof fieldDraftSchema>;

export function getCurrentFieldSet(catalog: Catalog): LogFieldSet {
  return {
    version: catalog.logFieldsVersion,
    fields: catalog.requiredLogFields,
  };
}

export function toFieldDraft(field: LogField): LogFieldDraft {
  return { ...field, options: field.options.join('\n') };
}

function fromFieldDraft(draft: LogFieldDraft): LogField {
  const lines = draft.type === 'select' ? draft.options.split('\n') : [];
  return { ...draft, options: lines.map(line => line.trim()).filter(Boolean) };
}

/** Makes an unfinished draft displayable. */
export function toPreviewField(draft: LogFieldDraft): LogField {
  const field = fromFieldDraft(draft);
  return {
    ...field,
    label: field.label.trim() || 'New field',
    options: [...new Set(field.options)],
  };
}

export const logFieldsFormSchema = z.object({
  fields: z
    .array(fieldDraftSchema.transform(fromFieldDraft))
    .pipe(logFieldListSchema),
});
