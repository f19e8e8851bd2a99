import { Body, Controller, Post, Put } from '@nestjs/common';
import {
  departmentSchema,
  departmentUpdateSchema,
  locationSchema,
  locationUpdateSchema,
  newDepartmentSchema,
  newLocationSchema,
  newProcedureSchema,
  procedureSchema,
  procedureUpdateSchema,
  type Department,
  type DepartmentUpdate,
  type Location,
  type LocationUpdate,
  type NewDepartment,
  type NewLocation,
  type NewProcedure,
  type Procedure,
  type ProcedureUpdate,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { CatalogEntriesService } from './catalog-entries.service';
import {
  DEPARTMENT_KIND,
  LOCATION_KIND,
  PROCEDURE_KIND,
} from './catalog-entry-kinds';

/** Has no DELETE, because a write queued on a device may refer to any entry. */
@Controller('api')
@Roles('coordinator')
export class CatalogEntriesController {
  constructor(private readonly entries: CatalogEntriesService) {}

  @Post('departments')
  @Responds(201, departmentSchema)
  createDepartment(
    @Context() context: RequestContext,
    @Body({ schema: newDepartmentSchema }) { id, ...fields }: NewDepartment,
  ): Promise<Department> {
    return this.entries.createEntry(context, DEPARTMENT_KIND, id, fields);
  }

  @Put('departments/:id')
  @Responds(200, departmentSchema)
  updateDepartment(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: departmentUpdateSchema })
    { version, ...fields }: DepartmentUpdate,
  ): Promise<Department> {
    return this.entries.updateEntry(
      context,
      DEPARTMENT_KIND,
      { id, version },
      fields,
    );
  }

  @Post('locations')
  @Responds(201, locationSchema)
  createLocation(
    @Context() context: RequestContext,
    @Body({ schema: newLocationSchema }) { id, ...fields }: NewLocation,
  ): Promise<Location> {
    return this.entries.createEntry(context, LOCATION_KIND, id, fields);
  }

  @Put('locations/:id')
  @Responds(200, locationSchema)
  updateLocation(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: locationUpdateSchema })
    { version, ...fields }: LocationUpdate,
  ): Promise<Location> {
    return this.entries.updateEntry(
      context,
      LOCATION_KIND,
      { id, version },
      fields,
    );
  }

  @Post('procedures')
  @Responds(201, procedureSchema)
  createProcedure(
    @Context() context: RequestContext,
    @Body({ schema: newProcedureSchema }) { id, ...fields }: NewProcedure,
  ): Promise<Procedure> {
    return this.entries.createEntry(context, PROCEDURE_KIND, id, fields);
  }

  @Put('procedures/:id')
  @Responds(200, procedureSchema)
  updateProcedure(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: procedureUpdateSchema })
    { version, ...fields }: ProcedureUpdate,
  ): Promise<Procedure> {
    return this.entries.updateEntry(
      context,
      PROCEDURE_KIND,
      { id, version },
      fields,
    );
  }
}
