import type { Generated } from 'kysely';

export interface CatalogTables {
  programs: {
    id: Generated<string>;
    name: string;
    timeZone: string;
  };
  departments: {
    id: Generated<string>;
    programId: string;
    name: string;
    retired: Generated<boolean>;
  };
  locations: {
    id: Generated<string>;
    programId: string;
    departmentId: string;
    name: string;
    retired: Generated<boolean>;
  };
}
