import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  EVALUATION_ROLES,
  evaluationCompletionSchema,
  evaluationRequestSchema,
  evaluationSchema,
  ROLES,
  type Evaluation,
  type EvaluationCompletion,
  type EvaluationRequest,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EvaluationsService } from './evaluations.service';

@Controller('api/evaluations')
export class EvaluationsController {
  constructor(private readonly evaluations: EvaluationsService) {}

  @Get(':id')
  @Roles(...ROLES)
  @Responds(200, evaluationSchema)
  getEvaluation(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Evaluation> {
    return this.evaluations.getEvaluation(context, id);
  }

  @Post()
  @Roles(...EVALUATION_ROLES)
  @Responds(201, evaluationSchema)
  requestEvaluation(
    @Context() context: RequestContext,
    @Body({ schema: evaluationRequestSchema }) body: EvaluationRequest,
  ): Promise<Evaluation> {
    return this.evaluations.requestEvaluation(context, body);
  }

  @Post(':id/complete')
  @Roles(...EVALUATION_ROLES)
  @Responds(200, evaluationSchema)
  completeEvaluation(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: evaluationCompletionSchema }) body: EvaluationCompletion,
  ): Promise<Evaluation> {
    return this.evaluations.completeEvaluation(context, id, body.answers);
  }

  @Post(':id/remind')
  @Roles('coordinator')
  @Responds(200, evaluationSchema)
  remindEvaluator(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Evaluation> {
    return this.evaluations.remindEvaluator(context, id);
  }

  @Delete(':id')
  @Roles(...ROLES)
  @Responds(200, evaluationSchema)
  withdrawEvaluation(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Evaluation> {
    return this.evaluations.withdrawEvaluation(context, id);
  }
}
