import { Module } from '@nestjs/common';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';
import { HourRemindersService } from './hour-reminders.service';
import { OverviewService } from './overview.service';
import { SupervisionService } from './supervision.service';
import { TraineesController } from './trainees.controller';
import { TraineesService } from './trainees.service';

@Module({
  controllers: [TraineesController, ExportsController],
  providers: [
    TraineesService,
    OverviewService,
    HourRemindersService,
    SupervisionService,
    ExportsService,
  ],
})
export class ReportsModule {}
