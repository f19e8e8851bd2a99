import { SampleDirectory } from '../../dev/server/SampleDirectory';
import { TEST_DOMAIN } from './addresses';

/** Derives "Ada Moss" from ada.moss+1234@e2e.example.org. */
export function deriveFullName(email) {
  return email
    .split(/[+@]/)[0]
    .split('.')
    .map(word => word[0].toUpperCase() + word.slice(1))
    .join(' ');
}

/** The sample people, and anyone in TEST_DOMAIN, so tests can create users. */
export class TestDirectory extends SampleDirectory {
  findByEmail(email) {
    this.addTestAccount(email);
    return super.findByEmail(email);
  }

  findById(directoryId) {
    this.addTestAccount(directoryId);
    return super.findById(directoryId);
  }

  private addTestAccount(email) {
    if (email.endsWith(`@${TEST_DOMAIN}`)) {
      this.addAccount({ email, fullName: deriveFullName(email) });
    }
  }
}
