import {
  AndFilter,
  EqualityFilter,
  FilterParser,
  PresenceFilter,
  type Client,
  type Entry,
  type Filter,
} from 'ldapts';
import type { Clock } from './clock';
import { Directory, type DirectoryAccount } from './directory';
import {
  getLdapMapping,
  type LdapConfig,
  type LdapMapping,
} from './ldap-config';
import { runLdapOperation } from './ldap-connection';
import {
  BINARY_ATTRIBUTES,
  createIdFilter,
  isDisabled,
  listAccountAttributes,
  toAccount,
} from './ldap-entry';

/** Lookups use filter objects, so input is never parsed as filter syntax. */
export class LdapDirectory extends Directory {
  private readonly mapping: LdapMapping;

  constructor(
    private readonly config: LdapConfig,
    private readonly clock: Clock,
  ) {
    super();
    this.mapping = getLdapMapping(config);
  }

  async findByEmail(email: string): Promise<DirectoryAccount | undefined> {
    const [account] = await this.findByEmails([email]);
    return account;
  }

  override findByEmails(
    emails: readonly string[],
  ): Promise<(DirectoryAccount | undefined)[]> {
    const attribute = this.mapping.emailAttribute;
    return this.findAccounts(
      emails.map(value => new EqualityFilter({ attribute, value })),
    );
  }

  async findById(directoryId: string): Promise<DirectoryAccount | undefined> {
    const [account] = await this.findAccounts([
      createIdFilter(directoryId, this.mapping),
    ]);
    return account;
  }

  /** Rejects unless the bind succeeds and at least one account is readable. */
  verifyConnection(): Promise<void> {
    return runLdapOperation(this.config, client =>
      this.assertAccountsReadable(client),
    );
  }

  private findAccounts(
    filters: readonly Filter[],
  ): Promise<(DirectoryAccount | undefined)[]> {
    return runLdapOperation(this.config, async client => {
      const accounts = [];
      for (const filter of filters) {
        accounts.push(await this.findAccount(client, filter));
      }
      if (!accounts.some(Boolean)) {
        await this.assertAccountsReadable(client);
      }
      return accounts;
    });
  }

  private async findAccount(
    client: Client,
    filter: Filter,
  ): Promise<DirectoryAccount | undefined> {
    const entries = await this.searchEntries(client, [filter]);
    const enabledEntries = entries.filter(
      entry => !isDisabled(entry, this.clock.now()),
    );
    // An address shared by several accounts identifies nobody.
    return enabledEntries.length === 1
      ? toAccount(enabledEntries[0], this.mapping)
      : undefined;
  }

  /**
   * A bind account that has lost its read access gets empty results, not an
   * error. Reading those as absent accounts would end every session.
   */
  private async assertAccountsReadable(client: Client): Promise<void> {
    const { filter, idAttribute, emailAttribute } = this.mapping;
    const entries = await this.searchEntries(
      client,
      [
        new PresenceFilter({ attribute: idAttribute }),
        new PresenceFilter({ attribute: emailAttribute }),
      ],
      { sizeLimit: 1 },
    );
    if (entries.length === 0) {
      throw new Error(
        `No entry under LDAP_BASE_DN matches ${filter} and has readable ${idAttribute} and ${emailAttribute} attributes`,
      );
    }
  }

  private async searchEntries(
    client: Client,
    filters: readonly Filter[],
    { sizeLimit }: { sizeLimit?: number } = {},
  ): Promise<Entry[]> {
    // Otherwise ldapts would reconnect, without StartTLS and without binding.
    if (!client.isBound) {
      throw new Error('The server closed the connection');
    }
    const { searchEntries } = await client.search(this.config.LDAP_BASE_DN, {
      filter: new AndFilter({
        filters: [FilterParser.parseString(this.mapping.filter), ...filters],
      }),
      attributes: listAccountAttributes(this.mapping),
      explicitBufferAttributes: BINARY_ATTRIBUTES,
      sizeLimit,
    });
    return searchEntries;
  }
}
