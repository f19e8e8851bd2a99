import multipart from '@fastify/multipart';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { ScheduleImportsController } from './imports/imports.controller';
import { ScheduleImportsService } from './imports/imports.service';
import { SchedulePreviewsController } from './previews/previews.controller';
import { SchedulePreviewsService } from './previews/previews.service';
import { ScheduleShiftsController } from './shifts/shifts.controller';
import { ScheduleShiftsService } from './shifts/shifts.service';

@Module({
  controllers: [
    ScheduleShiftsController,
    SchedulePreviewsController,
    ScheduleImportsController,
  ],
  providers: [
    ScheduleShiftsService,
    SchedulePreviewsService,
    ScheduleImportsService,
  ],
})
export class SchedulesModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    this.adapterHost.httpAdapter
      .getInstance<FastifyInstance>()
      .register(multipart);
  }
}
