import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { CoreModule, type ServerDependencies } from './core.module';
import { AuthModule } from './features/auth/auth.module';
import { CatalogModule } from './features/catalog/catalog.module';
import { ConferencesModule } from './features/conferences/conferences.module';
import { EvaluationsModule } from './features/evaluations/evaluations.module';
import { HealthModule } from './features/health/health.module';
import { HoursModule } from './features/hours/hours.module';
import { LeaveModule } from './features/leave/leave.module';
import { MembersModule } from './features/members/members.module';
import { ObservationsModule } from './features/observations/observations.module';
import { ProceduresModule } from './features/procedures/procedures.module';
import { ReportsModule } from './features/reports/reports.module';
import { SchedulesModule } from './features/schedules/schedules.module';
import { SetupModule } from './features/setup/setup.module';
import { ViolationsModule } from './features/violations/violations.module';
import { AccessGuard } from './http/access.guard';

@Module({
  imports: [
    AuthModule,
    CatalogModule,
    ConferencesModule,
    EvaluationsModule,
    HealthModule,
    HoursModule,
    LeaveModule,
    MembersModule,
    ObservationsModule,
    ProceduresModule,
    ReportsModule,
    SchedulesModule,
    SetupModule,
    ViolationsModule,
  ],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
