import { Injectable } from '@nestjs/common';
import type { Catalog } from '@wardtally/domain';
import { Database } from '../../db/database';
import { loadProcedureCatalog } from '../procedures/procedure-catalog.queries';
import { loadEvaluationCatalog } from '../evaluations/evaluation-catalog.queries';
import { loadObservationCatalog } from '../observations/observation-catalog.queries';
import { listDepartments, listFaculty, listLocations } from './catalog.queries';

@Injectable()
export class CatalogService {
  constructor(private readonly database: Database) {}

  /** Returns everything that the app's forms need offline. */
  async getCatalog(programId: string): Promise<Catalog> {
    const [
      departments,
      locations,
      faculty,
      procedureCatalog,
      evaluationCatalog,
      observationCatalog,
    ] = await Promise.all([
      listDepartments(this.database, programId),
      listLocations(this.database, programId),
      listFaculty(this.database, programId),
      loadProcedureCatalog(this.database, programId),
      loadEvaluationCatalog(this.database, programId),
      loadObservationCatalog(this.database, programId),
    ]);
    return {
      departments,
      locations,
      faculty,
      ...procedureCatalog,
      ...evaluationCatalog,
      ...observationCatalog,
    };
  }
}
