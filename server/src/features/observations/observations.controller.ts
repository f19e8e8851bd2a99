import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  epaProgressPageSchema,
  newObservationSchema,
  observationPageSchema,
  observationQuerySchema,
  observationRatingSchema,
  observationSchema,
  type EpaProgress,
  type NewObservation,
  type Observation,
  type ObservationQuery,
  type ObservationRating,
  type Page,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { ObservationsService } from './observations.service';

@Controller('api/observations')
export class ObservationsController {
  constructor(private readonly observations: ObservationsService) {}

  @Get()
  @Roles('gme', 'faculty', 'coordinator')
  @Responds(200, observationPageSchema)
  listObservations(
    @Context() context: RequestContext,
    @Query({ schema: observationQuerySchema }) query: ObservationQuery,
  ): Promise<Page<Observation>> {
    return this.observations.listObservations(context, query);
  }

  @Get('progress')
  @Roles('gme')
  @Responds(200, epaProgressPageSchema)
  listProgress(@Context() context: RequestContext): Promise<Page<EpaProgress>> {
    return this.observations.listProgress(context);
  }

  @Post()
  @Roles('gme')
  @Responds(201, observationSchema)
  createObservation(
    @Context() context: RequestContext,
    @Body({ schema: newObservationSchema }) body: NewObservation,
  ): Promise<Observation> {
    return this.observations.createObservation(context, body);
  }

  @Post(':id/complete')
  @Roles('faculty')
  @Responds(200, observationSchema)
  completeObservation(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: observationRatingSchema }) body: ObservationRating,
  ): Promise<Observation> {
    return this.observations.completeObservation(context, id, body);
  }

  @Post(':id/dispute')
  @Roles('faculty')
  @Responds(200, observationSchema)
  disputeObservation(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Observation> {
    return this.observations.disputeObservation(context, id);
  }
}
