import { Client, EqualityFilter, type Entry } from 'ldapts';
import type { LdapConfig } from '../config';
import {
  Directory,
  DirectoryUnavailableError,
  type DirectoryAccount,
} from './directory';

const TIMEOUT_MS = 5000;

function getFirstValue(entry: Entry, attribute: string): string {
  return [entry[attribute]].flat()[0]?.toString() ?? '';
}

export class LdapDirectory extends Directory {
  constructor(private readonly config: LdapConfig) {
    super();
  }

  findByEmail(email: string): Promise<DirectoryAccount | undefined> {
    return this.findAccount('mail', email);
  }

  findById(directoryId: string): Promise<DirectoryAccount | undefined> {
    return this.findAccount('entryUUID', directoryId);
  }

  private async findAccount(
    attribute: string,
    value: string,
  ): Promise<DirectoryAccount | undefined> {
    const entries = await this.searchEntries(attribute, value);
    // An address shared by several entries identifies nobody.
    if (entries.length !== 1) {
      return undefined;
    }
    return {
      directoryId: getFirstValue(entries[0], 'entryUUID'),
      email: getFirstValue(entries[0], 'mail').toLowerCase(),
      fullName: getFirstValue(entries[0], 'cn'),
    };
  }

  private async searchEntries(
    attribute: string,
    value: string,
  ): Promise<Entry[]> {
    // One connection per search, because ldapts reconnects without binding.
    const client = new Client({
      url: this.config.LDAP_URL,
      timeout: TIMEOUT_MS,
      connectTimeout: TIMEOUT_MS,
    });
    try {
      await client.bind(
        this.config.LDAP_BIND_DN,
        this.config.LDAP_BIND_PASSWORD,
      );
      const { searchEntries } = await client.search(this.config.LDAP_BASE_DN, {
        filter: new EqualityFilter({ attribute, value }),
        attributes: ['entryUUID', 'mail', 'cn'],
      });
      return searchEntries;
    } catch (cause) {
      throw new DirectoryUnavailableError(
        `LDAP search by ${attribute} failed`,
        {
          cause,
        },
      );
    } finally {
      await client.unbind();
    }
  }
}
