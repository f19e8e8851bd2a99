import { normalizeSearchText } from '@wardtally/domain';
import type { DirectoryAccount } from '../adapters/directory';
import type { Queryable } from '../db/database';
import {
  insertMember,
  lockDirectoryAccounts,
} from '../features/members/enrolment.queries';

interface NewProgram {
  name: string;
  timeZone: string;
  departmentName: string;
  locationNames: readonly string[];
}

export async function insertProgram(
  transaction: Queryable,
  program: NewProgram,
  coordinator: DirectoryAccount,
): Promise<void> {
  const { id: programId } = await transaction
    .insertInto('programs')
    .values({ name: program.name, timeZone: program.timeZone })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: departmentId } = await transaction
    .insertInto('departments')
    .values({ programId, name: program.departmentName })
    .returning('id')
    .executeTakeFirstOrThrow();
  const uniqueNames = new Map(
    program.locationNames.map(name => [normalizeSearchText(name), name]),
  );
  for (const name of uniqueNames.values()) {
    await transaction
      .insertInto('locations')
      .values({ programId, departmentId, name })
      .execute();
  }
  await lockDirectoryAccounts(transaction, [coordinator]);
  const member = await insertMember(transaction, coordinator, {
    programId,
    role: 'coordinator',
    homeDepartmentId: departmentId,
  });
  if (!member) {
    throw new Error(
      `--coordinator: ${coordinator.email} is already in a program`,
    );
  }
}
