import {
  departmentSchema,
  enrolmentResponseSchema,
  locationSchema,
  membershipPageSchema,
  membershipSchema,
  okSchema,
  procedureSchema,
  setupStatusSchema,
  waitingItemPageSchema,
  workRedirectionResultSchema,
  type Department,
  type DepartmentFields,
  type EnrolmentRequest,
  type EnrolmentResponse,
  type Location,
  type LocationFields,
  type Membership,
  type MembershipQuery,
  type MembershipUpdate,
  type Ok,
  type Page,
  type Procedure,
  type ProcedureFields,
  type SetupStatus,
  type VersionBody,
  type WaitingItem,
  type WorkRedirection,
  type WorkRedirectionResult,
} from '@wardtally/domain';
import type { z } from 'zod';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface CatalogEntryEdit<Fields> {
  id: string;
  /** The version that the edit is based on; undefined for a new entry. */
  version: number | undefined;
  fields: Fields;
}

type SaveEntry<Fields, Entry> = (
  edit: CatalogEntryEdit<Fields>,
  metadata: WriteMetadata,
) => Promise<Entry>;

export interface SetupApi {
  getStatus(): Promise<SetupStatus>;
  skipOptionalSteps(metadata: WriteMetadata): Promise<Ok>;
  saveDepartment: SaveEntry<DepartmentFields, Department>;
  saveLocation: SaveEntry<LocationFields, Location>;
  saveProcedure: SaveEntry<ProcedureFields, Procedure>;
  enrolMembers(
    request: EnrolmentRequest,
    metadata: WriteMetadata,
  ): Promise<EnrolmentResponse>;
  listMemberships(query: MembershipQuery): Promise<Page<Membership>>;
  getMembership(id: string): Promise<Membership>;
  updateMembership(
    id: string,
    update: MembershipUpdate,
    metadata: WriteMetadata,
  ): Promise<Membership>;
  deactivateMembership(
    id: string,
    body: VersionBody,
    metadata: WriteMetadata,
  ): Promise<Membership>;
  reactivateMembership(
    id: string,
    update: MembershipUpdate,
    metadata: WriteMetadata,
  ): Promise<Membership>;
  listWaitingItems(assigneeId: string): Promise<Page<WaitingItem>>;
  redirectWaitingItems(
    assigneeId: string,
    redirection: WorkRedirection,
    metadata: WriteMetadata,
  ): Promise<WorkRedirectionResult>;
}

export function createSetupApi(http: HttpClient): SetupApi {
  function createSaveEntry<Fields, Entry>(
    path: string,
    schema: z.ZodType<Entry>,
  ): SaveEntry<Fields, Entry> {
    return ({ id, version, fields }, metadata) =>
      version === undefined
        ? http.sendRequest('POST', path, schema, {
            body: { ...fields, id },
            metadata,
          })
        : http.sendRequest('PUT', `${path}/${id}`, schema, {
            body: { ...fields, version },
            metadata,
          });
  }

  return {
    getStatus: () =>
      http.sendRequest('GET', '/setup-status', setupStatusSchema),
    skipOptionalSteps: metadata =>
      http.sendRequest('POST', '/setup-status/skip-optional', okSchema, {
        body: {},
        metadata,
      }),
    saveDepartment: createSaveEntry('/departments', departmentSchema),
    saveLocation: createSaveEntry('/locations', locationSchema),
    saveProcedure: createSaveEntry('/procedures', procedureSchema),
    enrolMembers: (body, metadata) =>
      http.sendRequest('POST', '/members', enrolmentResponseSchema, {
        body,
        metadata,
      }),
    listMemberships: query =>
      http.sendRequest('GET', '/memberships', membershipPageSchema, { query }),
    getMembership: id =>
      http.sendRequest('GET', `/memberships/${id}`, membershipSchema),
    updateMembership: (id, body, metadata) =>
      http.sendRequest('PUT', `/memberships/${id}`, membershipSchema, {
        body,
        metadata,
      }),
    deactivateMembership: (id, body, metadata) =>
      http.sendRequest(
        'POST',
        `/memberships/${id}/deactivate`,
        membershipSchema,
        { body, metadata },
      ),
    reactivateMembership: (id, body, metadata) =>
      http.sendRequest(
        'POST',
        `/memberships/${id}/reactivate`,
        membershipSchema,
        { body, metadata },
      ),
    listWaitingItems: assigneeId =>
      http.sendRequest(
        'GET',
        `/memberships/${assigneeId}/waiting-work`,
        waitingItemPageSchema,
      ),
    redirectWaitingItems: (assigneeId, body, metadata) =>
      http.sendRequest(
        'POST',
        `/memberships/${assigneeId}/waiting-work/redirect`,
        workRedirectionResultSchema,
        { body, metadata },
      ),
  };
}
