import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '../SerialQueue';
import type { LocalDatabase, SqlStatement } from '../storage/LocalDatabase';
import type { OutboxItem } from './types';

export interface OutboxState {
  /** Only the owner's items, in sending order. */
  items: readonly OutboxItem[];
  isSyncing: boolean;
  /** Set while the last attempt to send ended in an error that is retried. */
  retryError: Error | null;
}

interface ItemChanges {
  removed?: readonly OutboxItem[];
  saved?: readonly OutboxItem[];
}

interface OutboxRow extends Omit<
  OutboxItem,
  'records' | 'payload' | 'failure'
> {
  records: string;
  payload: string;
  failure: string | null;
}

const COLUMNS =
  'id, position, kind, records, payload, timeZone, createdAt, serverErrorCount, failure';

function parseRow(row: OutboxRow): OutboxItem {
  return {
    ...row,
    records: JSON.parse(row.records),
    payload: JSON.parse(row.payload),
    failure: row.failure === null ? null : JSON.parse(row.failure),
  };
}

function buildUpsert(item: OutboxItem, ownerId: string): SqlStatement {
  return {
    sql: `insert or replace into outbox (ownerId, ${COLUMNS}) values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      ownerId,
      item.id,
      item.position,
      item.kind,
      JSON.stringify(item.records),
      JSON.stringify(item.payload),
      item.timeZone,
      item.createdAt,
      item.serverErrorCount,
      item.failure && JSON.stringify(item.failure),
    ],
  };
}

function buildDelete(item: OutboxItem): SqlStatement {
  return { sql: 'delete from outbox where id = ?', params: [item.id] };
}

/** One user's outbox items in SQLite, mirrored in an observable state. */
export class OutboxStore {
  readonly state: StoreApi<OutboxState>;
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly database: LocalDatabase,
    private readonly ownerId: string,
    items: OutboxItem[],
  ) {
    this.state = createStore<OutboxState>(() => ({
      items,
      isSyncing: false,
      retryError: null,
    }));
  }

  static async load(
    database: LocalDatabase,
    ownerId: string,
  ): Promise<OutboxStore> {
    const rows = await database.selectRows<OutboxRow>(
      `select ${COLUMNS} from outbox where ownerId = ? order by position`,
      [ownerId],
    );
    return new OutboxStore(database, ownerId, rows.map(parseRow));
  }

  getItems(): readonly OutboxItem[] {
    return this.state.getState().items;
  }

  /** Commits the changes atomically, and only then publishes them. */
  updateItems(
    computeChanges: (items: readonly OutboxItem[]) => ItemChanges,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      const { removed = [], saved = [] } = computeChanges(this.getItems());
      await this.database.runTransaction([
        ...removed.map(buildDelete),
        ...saved.map(item => buildUpsert(item, this.ownerId)),
      ]);
      const changedIds = new Set([...removed, ...saved].map(item => item.id));
      const items = this.getItems()
        .filter(item => !changedIds.has(item.id))
        .concat(saved)
        .sort((first, second) => first.position - second.position);
      this.state.setState({ items });
    });
  }

  /** Does nothing if the item was removed in the meantime. */
  patchItem(itemId: string, patch: Partial<OutboxItem>): Promise<void> {
    return this.updateItems(items => ({
      saved: items
        .filter(item => item.id === itemId)
        .map(item => ({ ...item, ...patch })),
    }));
  }
}
