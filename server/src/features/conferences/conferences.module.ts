import { Module } from '@nestjs/common';
import { AttendanceController } from './attendance.controller';
import { AttendanceService } from './attendance.service';
import { ConferencesController } from './conferences.controller';
import { ConferencesService } from './conferences.service';
import { ProjectorController } from './projector.controller';
import { ProjectorService } from './projector.service';
import { RosterService } from './roster.service';

@Module({
  controllers: [
    AttendanceController,
    ConferencesController,
    ProjectorController,
  ],
  providers: [
    AttendanceService,
    ConferencesService,
    ProjectorService,
    RosterService,
  ],
})
export class ConferencesModule {}
