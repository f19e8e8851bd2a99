import {
  Directory,
  DirectoryUnavailableError,
  type DirectoryAccount,
} from '../../server/src/adapters/directory';

export class InMemoryDirectory extends Directory {
  readonly accountsById = new Map<string, DirectoryAccount>();
  isAvailable = true;

  /** Like insertUser, uses the initial email address as the directory id. */
  addAccount({
    email,
    fullName,
    mobileNumber,
  }: Omit<DirectoryAccount, 'directoryId'>): void {
    this.accountsById.set(email, {
      directoryId: email,
      email,
      fullName,
      mobileNumber,
    });
  }

  async findByEmail(email: string): Promise<DirectoryAccount | undefined> {
    this.assertAvailable();
    return [...this.accountsById.values()].find(
      account => account.email === email,
    );
  }

  async findById(directoryId: string): Promise<DirectoryAccount | undefined> {
    this.assertAvailable();
    return this.accountsById.get(directoryId);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new DirectoryUnavailableError(
        'InMemoryDirectory.isAvailable is false',
      );
    }
  }
}
