import { Module } from '@nestjs/common';
import { EnrolmentService } from './enrolment.service';
import { MembersController } from './members.controller';
import { MembershipsController } from './memberships.controller';
import { MembershipsService } from './memberships.service';

@Module({
  controllers: [MembersController, MembershipsController],
  providers: [EnrolmentService, MembershipsService],
})
export class MembersModule {}
