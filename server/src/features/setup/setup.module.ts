import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { CatalogEntriesController } from './catalog-entries.controller';
import { CatalogEntriesService } from './catalog-entries.service';
import { SetupStatusController } from './setup-status.controller';
import { SetupStatusService } from './setup-status.service';
import { WaitingWorkController } from './waiting-work.controller';
import { WaitingWorkService } from './waiting-work.service';

@Module({
  imports: [CatalogModule],
  controllers: [
    CatalogEntriesController,
    SetupStatusController,
    WaitingWorkController,
  ],
  providers: [CatalogEntriesService, SetupStatusService, WaitingWorkService],
})
export class SetupModule {}
