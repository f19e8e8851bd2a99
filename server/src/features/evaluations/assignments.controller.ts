import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import {
  evaluationAssignmentPageSchema,
  evaluationAssignmentSchema,
  newEvaluationAssignmentSchema,
  pageQuerySchema,
  type EvaluationAssignment,
  type NewEvaluationAssignment,
  type Page,
  type PageQuery,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EvaluationAssignmentsService } from './assignments.service';

@Controller('api/evaluation-assignments')
@Roles('coordinator')
export class EvaluationAssignmentsController {
  constructor(private readonly assignments: EvaluationAssignmentsService) {}

  @Get()
  @Responds(200, evaluationAssignmentPageSchema)
  listOpenAssignments(
    @Context() context: RequestContext,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<EvaluationAssignment>> {
    return this.assignments.listOpenAssignments(context, query);
  }

  @Post()
  @Responds(201, evaluationAssignmentSchema)
  createAssignment(
    @Context() context: RequestContext,
    @Body({ schema: newEvaluationAssignmentSchema })
    body: NewEvaluationAssignment,
  ): Promise<EvaluationAssignment> {
    return this.assignments.createAssignment(context, body);
  }

  @Post(':id/remind')
  @Responds(200, evaluationAssignmentSchema)
  remindEvaluators(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<EvaluationAssignment> {
    return this.assignments.remindEvaluators(context, id);
  }

  @Delete(':id')
  @Responds(200, evaluationAssignmentSchema)
  withdrawAssignment(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<EvaluationAssignment> {
    return this.assignments.withdrawAssignment(context, id);
  }
}
