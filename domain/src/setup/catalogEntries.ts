import { z } from 'zod';
import {
  ApiError,
  createTextSchema,
  formatCount,
  idSchema,
  normalizeSearchText,
  versionSchema,
} from '../common';

export const MAX_CATALOG_NAME_LENGTH = 100;
const MAX_PROCEDURE_LOCATIONS = 500;

/** What departments, locations and procedures have in common. */
export interface CatalogEntry {
  id: string;
  name: string;
  retired: boolean;
  version: number;
}

const entryFieldsSchema = z.object({
  name: createTextSchema(MAX_CATALOG_NAME_LENGTH).min(1, 'Enter a name.'),
  retired: z.boolean(),
});
const newEntryShape = { id: idSchema, retired: z.boolean().default(false) };
const entryUpdateShape = { version: versionSchema };

export const departmentFieldsSchema = entryFieldsSchema;
export type DepartmentFields = z.infer<typeof departmentFieldsSchema>;
export const newDepartmentSchema = departmentFieldsSchema.extend(newEntryShape);
export type NewDepartment = z.infer<typeof newDepartmentSchema>;
export const departmentUpdateSchema =
  departmentFieldsSchema.extend(entryUpdateShape);
export type DepartmentUpdate = z.infer<typeof departmentUpdateSchema>;

export const locationFieldsSchema = entryFieldsSchema.extend({
  departmentId: z.uuid('Choose a department.').toLowerCase(),
});
export type LocationFields = z.infer<typeof locationFieldsSchema>;
export const newLocationSchema = locationFieldsSchema.extend(newEntryShape);
export type NewLocation = z.infer<typeof newLocationSchema>;
export const locationUpdateSchema =
  locationFieldsSchema.extend(entryUpdateShape);
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;

export const procedureFieldsSchema = entryFieldsSchema.extend({
  locationIds: z
    .array(idSchema)
    .min(1, 'Choose at least one location.')
    .max(
      MAX_PROCEDURE_LOCATIONS,
      `Choose at most ${MAX_PROCEDURE_LOCATIONS} locations.`,
    ),
});
export type ProcedureFields = z.infer<typeof procedureFieldsSchema>;
export const newProcedureSchema = procedureFieldsSchema.extend(newEntryShape);
export type NewProcedure = z.infer<typeof newProcedureSchema>;
export const procedureUpdateSchema =
  procedureFieldsSchema.extend(entryUpdateShape);
export type ProcedureUpdate = z.infer<typeof procedureUpdateSchema>;

/** Ignores case and accents, as searches and schedule imports do. */
export function assertCatalogNameUnused(
  entries: readonly CatalogEntry[],
  { id, name }: CatalogEntry,
  recordLabel: string,
): void {
  const normalizedName = normalizeSearchText(name);
  const duplicate = entries.find(
    other =>
      other.id !== id && normalizeSearchText(other.name) === normalizedName,
  );
  if (duplicate) {
    const message = duplicate.retired
      ? `A retired ${recordLabel} is named “${duplicate.name}”. Restore that one, or choose another name.`
      : `There is already a ${recordLabel} named “${duplicate.name}”.`;
    throw new ApiError(409, 'duplicate_name', message, duplicate.id);
  }
}

export function assertCatalogEntryActive(
  { name, retired }: CatalogEntry,
  recordLabel: 'department' | 'location',
): void {
  if (retired) {
    throw new ApiError(
      422,
      `${recordLabel}_retired`,
      `${name} is retired. Choose another ${recordLabel}.`,
    );
  }
}

/** The counts are of the department's active members and locations. */
export function assertDepartmentRetirable(
  { name }: CatalogEntry,
  {
    memberCount,
    locationCount,
  }: { memberCount: number; locationCount: number },
): void {
  if (memberCount > 0) {
    throw new ApiError(
      409,
      'department_has_members',
      `${name} is the home department of ${formatCount(memberCount, 'person', 'people')}. Give them another one first.`,
    );
  }
  if (locationCount > 0) {
    throw new ApiError(
      409,
      'department_has_locations',
      `Move or retire the ${formatCount(locationCount, 'location')} of ${name} first.`,
    );
  }
}
