import {
  getLogFieldAnswer,
  getLogFieldTypeError,
  getPerformedAtError,
  type Catalog,
  type LogField,
  type LogFieldAnswer,
  type LogFieldValues,
  type ProcedureLog,
  type ProcedureLogInput,
} from '@wardtally/domain';
import type { LogDraft, LogPreset } from '../../types/procedures';
import { pickAvailableChoices } from './logOptions';

// The decimal keypad of some regions has a comma instead of a point.
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,200" could mean 1200 or 1.2.
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2},\d{3}$/;

export interface DraftValidation {
  /** Undefined until the draft can be submitted. */
  input?: ProcedureLogInput;
  /** The labels of the missing and invalid inputs, in the order of the form. */
  incompleteLabels: string[];
  timeError?: string;
}

function parseNumber(text: string): number {
  return DECIMAL_NUMBER.test(text) && !AMBIGUOUS_NUMBER.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

/** Blank text gives neither an answer nor an error. */
export function parseFieldText(
  field: LogField,
  text = '',
): { answer?: LogFieldAnswer; error?: string } {
  const trimmedText = text.trim();
  if (!trimmedText) {
    return {};
  }
  const answer =
    field.type === 'number' ? parseNumber(trimmedText) : trimmedText;
  const error = getLogFieldTypeError(field, answer);
  return error ? { error } : { answer };
}

export function buildNewDraft(catalog: Catalog, preset: LogPreset): LogDraft {
  return {
    ...pickAvailableChoices(catalog, preset),
    performedAt: preset.performedAt ?? new Date().toISOString(),
    fieldTexts: new Map(),
  };
}

/** Clears a deactivated observer, who could never confirm the log. */
export function buildDraftFromLog(
  catalog: Catalog,
  log: ProcedureLog,
): LogDraft {
  return {
    locationId: log.locationId,
    procedureId: log.procedureId,
    observerId: pickAvailableChoices(catalog, log).observerId,
    performedAt: log.performedAt,
    fieldTexts: new Map(
      log.fieldDefinitions.map(({ key }) => [
        key,
        String(getLogFieldAnswer(log.fields, key) ?? ''),
      ]),
    ),
  };
}

export function validateDraft(
  draft: LogDraft,
  definitions: readonly LogField[],
): DraftValidation {
  const { locationId, procedureId, performedAt, observerId } = draft;
  const timeError = getPerformedAtError(performedAt, new Date().toISOString());

  const fields: LogFieldValues = {};
  const incompleteFieldLabels: string[] = [];
  for (const field of definitions) {
    const text = draft.fieldTexts.get(field.key);
    const { answer, error } = parseFieldText(field, text);
    if (answer !== undefined) {
      fields[field.key] = answer;
    } else if (error || field.required) {
      incompleteFieldLabels.push(field.label);
    }
  }

  const incompleteLabels = [
    ...(locationId ? [] : ['Location']),
    ...(procedureId ? [] : ['Procedure']),
    ...(timeError ? ['Time'] : []),
    ...incompleteFieldLabels,
    ...(observerId ? [] : ['Observer']),
  ];
  const input =
    locationId && procedureId && observerId && incompleteLabels.length === 0
      ? { locationId, procedureId, performedAt, fields, observerId }
      : undefined;
  return { input, incompleteLabels, timeError };
}
