import { beforeEach } from 'vitest';

/** A coordinator, and the faculty member to whom they redirect work. */
class WaitingWorkFixture {
  coordinator;
  successor;

  constructor(private readonly server) {}

  async reset() {
    this.coordinator = await this.server.createUser('coordinator');
    this.successor = await this.server.createUser('faculty', {
      fullName: 'Marcus Adeyemi',
    });
  }

  getItems(assignee, user = this.coordinator) {
    return user.api.get(`/api/memberships/${assignee.id}/waiting-work`);
  }

  async listItems(assignee) {
    return (await this.getItems(assignee)).body.items;
  }

  async listFormerAssignees() {
    return (await this.coordinator.api.get('/api/setup-status')).body
      .formerAssignees;
  }

  postRedirection(
    assignee,
    items,
    faculty = this.successor,
    user = this.coordinator,
  ) {
    return user.api.post(
      `/api/memberships/${assignee.id}/waiting-work/redirect`,
      {
        facultyId: faculty.id,
        itemIds: items.map(({ id }) => id),
      },
    );
  }

  async deactivateAndRedirect(assignee) {
    await this.server.deactivateUser(assignee);
    return this.postRedirection(assignee, await this.listItems(assignee));
  }
}

export function setUpWaitingWorkFixture(server) {
  const fixture = new WaitingWorkFixture(server);
  beforeEach(() => fixture.reset());
  return fixture;
}
