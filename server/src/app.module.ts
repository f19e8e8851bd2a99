import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { CoreModule, type ServerDependencies } from './core.module';
import { AuthModule } from './features/auth/auth.module';
import { CatalogModule } from './features/catalog/catalog.module';
import { HealthModule } from './features/health/health.module';
import { HoursModule } from './features/hours/hours.module';
import { ProceduresModule } from './features/procedures/procedures.module';
import { EvaluationsModule } from './features/evaluations/evaluations.module';
import { ObservationsModule } from './features/observations/observations.module';
import { ConferencesModule } from './features/conferences/conferences.module';
import { SchedulesModule } from './features/schedules/schedules.module';
import { LeaveModule } from './features/leave/leave.module';
import { MembersModule } from './features/members/members.module';
import { ViolationsModule } from './features/violations/violations.module';
import { AccessGuard } from './http/access.guard';

@Module({
  imports: [
    AuthModule,
    CatalogModule,
    HealthModule,
    HoursModule,
    ProceduresModule,
    EvaluationsModule,
    ObservationsModule,
    ConferencesModule,
    SchedulesModule,
    LeaveModule,
    MembersModule,
    ViolationsModule,
  ],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
