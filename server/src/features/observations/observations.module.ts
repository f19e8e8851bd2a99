import { Module } from '@nestjs/common';
import { EpasController } from './epas.controller';
import { EpasService } from './epas.service';
import { ObservationLinksController } from './observation-links.controller';
import { ObservationLinksService } from './observation-links.service';
import { ObservationsController } from './observations.controller';
import { ObservationsService } from './observations.service';

@Module({
  controllers: [
    EpasController,
    ObservationsController,
    ObservationLinksController,
  ],
  providers: [EpasService, ObservationsService, ObservationLinksService],
})
export class ObservationsModule {}
