import { Controller, Get, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  violationPageSchema,
  type Page,
  type PageQuery,
  type ViolationRecord,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { ViolationsService } from './violations.service';

@Controller('api/violations')
@Roles('gme')
export class ViolationsController {
  constructor(private readonly violations: ViolationsService) {}

  @Get()
  @Responds(200, violationPageSchema)
  listViolations(
    @Context() context: RequestContext,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ViolationRecord>> {
    return this.violations.listViolations(context.user.id, query);
  }
}
