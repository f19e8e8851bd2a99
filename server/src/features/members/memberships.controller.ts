import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import {
  membershipPageSchema,
  membershipQuerySchema,
  membershipSchema,
  membershipUpdateSchema,
  versionBodySchema,
  type Membership,
  type MembershipQuery,
  type MembershipUpdate,
  type Page,
  type VersionBody,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EnrolmentService } from './enrolment.service';
import { MembershipsService } from './memberships.service';

@Controller('api/memberships')
@Roles('coordinator')
export class MembershipsController {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly enrolment: EnrolmentService,
  ) {}

  @Get()
  @Responds(200, membershipPageSchema)
  listMemberships(
    @Context() context: RequestContext,
    @Query({ schema: membershipQuerySchema }) query: MembershipQuery,
  ): Promise<Page<Membership>> {
    return this.memberships.listMemberships(context, query);
  }

  @Get(':id')
  @Responds(200, membershipSchema)
  getMembership(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Membership> {
    return this.memberships.getMembership(context, id);
  }

  @Put(':id')
  @Responds(200, membershipSchema)
  updateMembership(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: membershipUpdateSchema }) body: MembershipUpdate,
  ): Promise<Membership> {
    return this.memberships.updateMembership(context, id, body);
  }

  @Post(':id/deactivate')
  @Responds(200, membershipSchema)
  deactivateMembership(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<Membership> {
    return this.memberships.deactivateMembership(context, { id, version });
  }

  @Post(':id/reactivate')
  @Responds(200, membershipSchema)
  reactivateMembership(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: membershipUpdateSchema }) body: MembershipUpdate,
  ): Promise<Membership> {
    return this.enrolment.reactivateMembership(context, id, body);
  }
}
