import {
  applyLeaveChange,
  approveHourEntries,
  assertHourEntryDeletable,
  createHourEntry,
  findViolations,
  getHourEntry,
  getVisibleRange,
  HOUR_STATUS_ACTIONS,
  isDateInRange,
  isSameViolation,
  SECOND_MS,
  updateHourEntry,
  type HourEntry,
  type HourRuleContext,
  type ViolationExplanation,
  type ViolationRecord,
} from '@wardtally/domain';
import type { HoursApi } from '../../src/services/api/hoursApi';
import type { WriteMetadata } from '../../src/services/api/types';
import { getDeviceDate, toDeviceLocal } from '../../src/services/deviceTime';
import { buildRuleContext } from '../../src/services/hours/hourRequests';
import type { FakeConnection } from './types';

export class FakeHours {
  readonly entriesById = new Map<string, HourEntry>();
  private readonly leaveDatesByUserId = new Map<string, string[]>();
  /** Newest first. */
  private readonly explanations: ViolationExplanation[] = [];

  saveEntry(entry: HourEntry): HourEntry {
    this.entriesById.set(entry.id, entry);
    return entry;
  }

  listEntries(userId: string): HourEntry[] {
    return [...this.entriesById.values()].filter(
      entry => entry.userId === userId,
    );
  }

  createApi({ handleRequest }: FakeConnection): HoursApi {
    const runCommand = <Response>(
      metadata: WriteMetadata,
      command: (context: HourRuleContext) => Response,
    ): Promise<Response> =>
      handleRequest(
        user => command(this.buildContext(user.id, metadata)),
        metadata,
      );

    return {
      listEntries: ({ from }) =>
        handleRequest(user => {
          const visibleRange = getVisibleRange(getDeviceDate());
          const range = {
            from: from ?? visibleRange.from,
            to: visibleRange.to,
          };
          const items = this.listEntries(user.id).filter(entry =>
            isDateInRange(entry.date, range),
          );
          return { items, nextCursor: null };
        }),
      listViolations: () =>
        handleRequest(user => ({
          items: this.listViolations(user.id),
          nextCursor: null,
        })),
      createEntry: (input, metadata) =>
        runCommand(metadata, context =>
          this.saveEntry(createHourEntry(input, context)),
        ),
      updateEntry: ({ id, version }, fields, metadata) =>
        runCommand(metadata, context =>
          this.saveEntry(
            updateHourEntry(
              getHourEntry(id, context),
              { ...fields, version },
              context,
            ),
          ),
        ),
      deleteEntry: ({ id, version }, metadata) =>
        runCommand(metadata, context => {
          const entry = getHourEntry(id, context);
          assertHourEntryDeletable(entry, version, context);
          this.entriesById.delete(id);
          return entry;
        }),
      changeStatus: ({ id, version }, action, metadata) =>
        runCommand(metadata, context =>
          this.saveEntry(
            HOUR_STATUS_ACTIONS[action].command(
              getHourEntry(id, context),
              version,
              context,
            ),
          ),
        ),
      approveEntries: (records, status, metadata) =>
        runCommand(metadata, context => {
          const result = approveHourEntries(records, status, context);
          result.approved.forEach(entry => this.saveEntry(entry));
          return result;
        }),
      listLeaveDates: () =>
        handleRequest(({ id }) => ({
          items: this.leaveDatesByUserId.get(id) ?? [],
          nextCursor: null,
        })),
      changeLeave: (change, metadata) =>
        handleRequest(({ id }) => {
          this.leaveDatesByUserId.set(
            id,
            applyLeaveChange(this.leaveDatesByUserId.get(id) ?? [], change),
          );
          return change;
        }, metadata),
      saveExplanation: (explanation, metadata) =>
        handleRequest(() => {
          this.explanations.unshift(explanation);
          return explanation;
        }, metadata),
    };
  }

  private buildContext(
    userId: string,
    { queuedSeconds = 0 }: WriteMetadata,
  ): HourRuleContext {
    const savedAt = new Date(Date.now() - queuedSeconds * SECOND_MS);
    return {
      ...buildRuleContext(userId, this.listEntries(userId)),
      today: toDeviceLocal(savedAt).date,
    };
  }

  private listViolations(userId: string): ViolationRecord[] {
    const entries = this.listEntries(userId);
    return findViolations(entries).map(violation => ({
      ...violation,
      id: violation.entryIds[0],
      userId,
      explanation:
        this.explanations.find(key => isSameViolation(key, violation))?.text ||
        null,
      entries: entries.filter(entry => violation.entryIds.includes(entry.id)),
    }));
  }
}
