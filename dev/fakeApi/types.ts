import type { Catalog, User } from '@wardtally/domain';
import type { WriteMetadata } from '../../src/services/api/types';

/** What each feature's fake gets for one signed-in user. */
export interface FakeConnection {
  catalog: Catalog;
  /** Applies the switches, authentication and idempotency around `handler`. */
  handleRequest<Response>(
    handler: (user: User) => Response,
    metadata?: WriteMetadata,
  ): Promise<Response>;
}
