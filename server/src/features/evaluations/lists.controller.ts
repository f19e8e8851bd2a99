import { Controller, Get, Query } from '@nestjs/common';
import {
  evaluationPageSchema,
  evaluationQuerySchema,
  evaluationReleasePageSchema,
  evaluationReleaseQuerySchema,
  evaluationSubjectPageSchema,
  evaluationSubjectQuerySchema,
  ROLES,
  type Evaluation,
  type EvaluationQuery,
  type EvaluationRelease,
  type EvaluationReleaseQuery,
  type EvaluationSubjectQuery,
  type Page,
  type Person,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EvaluationListsService } from './lists.service';

@Controller('api')
export class EvaluationListsController {
  constructor(private readonly lists: EvaluationListsService) {}

  @Get('evaluations')
  @Roles(...ROLES)
  @Responds(200, evaluationPageSchema)
  listEvaluations(
    @Context() context: RequestContext,
    @Query({ schema: evaluationQuerySchema }) query: EvaluationQuery,
  ): Promise<Page<Evaluation>> {
    return this.lists.listEvaluations(context, query);
  }

  @Get('evaluation-releases')
  @Roles('faculty', 'coordinator')
  @Responds(200, evaluationReleasePageSchema)
  listReleases(
    @Context() context: RequestContext,
    @Query({ schema: evaluationReleaseQuerySchema })
    query: EvaluationReleaseQuery,
  ): Promise<Page<EvaluationRelease>> {
    return this.lists.listReleases(context, query);
  }

  @Get('evaluation-subjects')
  @Roles('faculty')
  @Responds(200, evaluationSubjectPageSchema)
  listSubjects(
    @Context() context: RequestContext,
    @Query({ schema: evaluationSubjectQuerySchema })
    query: EvaluationSubjectQuery,
  ): Promise<Page<Person>> {
    return this.lists.listSubjects(context, query);
  }
}
