import type { Generated } from 'kysely';

export interface CatalogTables {
  programs: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    optionalSetupSkipped: Generated<boolean>;
  };
  departments: {
    id: Generated<string>;
    programId: string;
    name: string;
    retired: Generated<boolean>;
    version: Generated<number>;
  };
  locations: {
    id: Generated<string>;
    programId: string;
    departmentId: string;
    name: string;
    retired: Generated<boolean>;
    version: Generated<number>;
  };
}
