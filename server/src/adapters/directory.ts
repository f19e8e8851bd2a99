export interface DirectoryAccount {
  /** Stable across changes of name and email address. */
  directoryId: string;
  email: string;
  fullName: string;
  /** In the directory's own format. Wardtally does not store it. */
  mobileNumber?: string;
}

export class DirectoryUnavailableError extends Error {}

/**
 * The institution's account system. Lookups resolve to undefined for an absent
 * or disabled account, and reject with DirectoryUnavailableError when there is
 * no answer.
 */
export abstract class Directory {
  abstract findByEmail(email: string): Promise<DirectoryAccount | undefined>;
  abstract findById(directoryId: string): Promise<DirectoryAccount | undefined>;

  /** Resolves to one result for each of `emails`, in the same order. */
  findByEmails(
    emails: readonly string[],
  ): Promise<(DirectoryAccount | undefined)[]> {
    return Promise.all(emails.map(email => this.findByEmail(email)));
  }
}
