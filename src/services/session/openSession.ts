import type { QueryClient } from '@tanstack/react-query';
import type { User } from '@wardtally/domain';
import type { Api } from '../api';
import type { AppServices } from '../appServices';
import {
  persistQueryCache,
  restoreQueryCache,
} from '../cache/cachePersistence';
import { createQueryClient } from '../cache/queryClient';
import { DraftStore } from '../evaluations/DraftStore';
import { Outbox } from '../outbox/Outbox';
import { OutboxStore } from '../outbox/OutboxStore';
import type { LocalDatabase } from '../storage/LocalDatabase';
import { SessionTokens, type SessionListener } from './SessionTokens';

export type SessionServices = Pick<
  AppServices,
  'apiClient' | 'tokenStore' | 'openDatabase' | 'createId'
>;

/** The objects of one signed-in user. None is shared with the next user. */
export interface Session {
  user: User;
  api: Api;
  queryClient: QueryClient;
  outbox: Outbox;
  drafts: DraftStore;
  close(): void;
}

export interface SessionCredentials {
  user: User;
  accessToken?: string;
}

export async function openSession(
  { apiClient, tokenStore, createId }: SessionServices,
  database: LocalDatabase,
  { user, accessToken }: SessionCredentials,
  listener: SessionListener,
): Promise<Session> {
  const tokens = new SessionTokens(
    apiClient.auth,
    tokenStore,
    listener,
    accessToken,
  );
  const api = apiClient.createApi(tokens);

  const queryClient = createQueryClient();
  await restoreQueryCache(database, queryClient);
  const stopPersistence = persistQueryCache(database, queryClient);

  const outboxStore = await OutboxStore.load(database, user.id);
  const outbox = new Outbox(outboxStore, { api, queryClient, createId });
  const drafts = await DraftStore.load(database, user.id);

  return {
    user,
    api,
    queryClient,
    outbox,
    drafts,
    close() {
      outbox.stop();
      tokens.close();
      stopPersistence();
    },
  };
}
