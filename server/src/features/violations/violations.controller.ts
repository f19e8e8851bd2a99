import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  violationExplanationSchema,
  violationPageSchema,
  type Page,
  type PageQuery,
  type ViolationExplanation,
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

  @Put('explanation')
  @Responds(200, violationExplanationSchema)
  saveExplanation(
    @Context() context: RequestContext,
    @Body({ schema: violationExplanationSchema }) body: ViolationExplanation,
  ): Promise<ViolationExplanation> {
    return this.violations.saveExplanation(context, body);
  }
}
