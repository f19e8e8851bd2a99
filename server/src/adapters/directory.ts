export interface DirectoryAccount {
  /** Stable across changes of name and email address. */
  directoryId: string;
  email: string;
  fullName: string;
}

export class DirectoryUnavailableError extends Error {}

/**
 * The institution's account system. Lookups resolve to undefined for an absent
 * account and reject with DirectoryUnavailableError when there is no answer.
 */
export abstract class Directory {
  abstract findByEmail(email: string): Promise<DirectoryAccount | undefined>;
  abstract findById(directoryId: string): Promise<DirectoryAccount | undefined>;
}
