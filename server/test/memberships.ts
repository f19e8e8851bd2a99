function buildUpdate({ role, homeDepartmentId, version }, changes) {
  return { role, homeDepartmentId, version, ...changes };
}

export function putMembership(coordinator, member, changes = {}) {
  return coordinator.api.put(
    `/api/memberships/${member.id}`,
    buildUpdate(member, changes),
  );
}

export function postDeactivation(coordinator, { id, version }) {
  return coordinator.api.post(`/api/memberships/${id}/deactivate`, { version });
}

export function postReactivation(coordinator, member, changes = {}) {
  return coordinator.api.post(
    `/api/memberships/${member.id}/reactivate`,
    buildUpdate(member, changes),
  );
}
