import { Injectable } from '@nestjs/common';
import type { Catalog } from '@wardtally/domain';
import { Database } from '../../db/database';
import { listDepartments, listFaculty, listLocations } from './catalog.queries';

@Injectable()
export class CatalogService {
  constructor(private readonly database: Database) {}

  /** Returns everything that the app's forms need offline. */
  async getCatalog(programId: string): Promise<Catalog> {
    const [departments, locations, faculty] = await Promise.all([
      listDepartments(this.database, programId),
      listLocations(this.database, programId),
      listFaculty(this.database, programId),
    ]);
    return { departments, locations, faculty };
  }
}
