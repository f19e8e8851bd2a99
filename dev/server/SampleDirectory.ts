import { SAMPLE_PEOPLE } from '../sampleData/people';
import { InMemoryDirectory } from './InMemoryDirectory';

/** The sample people, with mobile numbers from a range reserved for fiction. */
export class SampleDirectory extends InMemoryDirectory {
  constructor() {
    super();
    SAMPLE_PEOPLE.forEach((person, index) =>
      this.addAccount({
        ...person,
        mobileNumber: `+1 202 555 0${100 + index}`,
      }),
    );
  }
}
