import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import {
  privilegePageSchema,
  procedureSchema,
  targetImpactQuerySchema,
  targetImpactSchema,
  targetUpdateSchema,
  type Page,
  type Privilege,
  type Procedure,
  type TargetImpact,
  type TargetImpactQuery,
  type TargetUpdate,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { PrivilegesService } from './privileges.service';

@Controller('api')
export class PrivilegesController {
  constructor(private readonly privileges: PrivilegesService) {}

  @Get('privileges')
  @Roles('gme')
  @Responds(200, privilegePageSchema)
  listPrivileges(@Context() context: RequestContext): Promise<Page<Privilege>> {
    return this.privileges.listPrivileges(context);
  }

  @Get('procedures/:id/target-impact')
  @Roles('coordinator')
  @Responds(200, targetImpactSchema)
  getTargetImpact(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: targetImpactQuerySchema }) { target }: TargetImpactQuery,
  ): Promise<TargetImpact> {
    return this.privileges.getTargetImpact(context, id, target);
  }

  @Put('procedures/:id/target')
  @Roles('coordinator')
  @Responds(200, procedureSchema)
  updateTarget(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: targetUpdateSchema }) body: TargetUpdate,
  ): Promise<Procedure> {
    return this.privileges.updateTarget(context, id, body);
  }
}
