import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  attendanceCorrectionSchema,
  attendanceSchema,
  conferenceCodeSchema,
  conferenceDeletionSchema,
  conferencePageSchema,
  conferenceQuerySchema,
  conferenceRosterSchema,
  conferenceSchema,
  conferenceUpdateSchema,
  newConferenceSchema,
  projectorLinkSchema,
  type Attendance,
  type AttendanceCorrection,
  type Conference,
  type ConferenceCode,
  type ConferenceDeletion,
  type ConferenceQuery,
  type ConferenceRoster,
  type ConferenceUpdate,
  type NewConference,
  type Page,
  type ProjectorLink,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { ConferencesService } from './conferences.service';
import { ProjectorService } from './projector.service';
import { RosterService } from './roster.service';

@Controller('api/conferences')
@Roles('coordinator')
export class ConferencesController {
  constructor(
    private readonly conferences: ConferencesService,
    private readonly projector: ProjectorService,
    private readonly roster: RosterService,
  ) {}

  @Get()
  @Responds(200, conferencePageSchema)
  listConferences(
    @Context() context: RequestContext,
    @Query({ schema: conferenceQuerySchema }) query: ConferenceQuery,
  ): Promise<Page<Conference>> {
    return this.conferences.listConferences(context, query);
  }

  @Post()
  @Responds(201, conferenceSchema)
  createConference(
    @Context() context: RequestContext,
    @Body({ schema: newConferenceSchema }) body: NewConference,
  ): Promise<Conference> {
    return this.conferences.createConference(context, body);
  }

  @Put(':id')
  @Responds(200, conferenceSchema)
  updateConference(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: conferenceUpdateSchema }) body: ConferenceUpdate,
  ): Promise<Conference> {
    return this.conferences.updateConference(context, id, body);
  }

  @Delete(':id')
  @Responds(200, conferenceSchema)
  deleteConference(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Query({ schema: conferenceDeletionSchema }) query: ConferenceDeletion,
  ): Promise<Conference> {
    return this.conferences.deleteConference(context, id, query);
  }

  @Get(':id/code')
  @Responds(200, conferenceCodeSchema)
  getCode(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<ConferenceCode> {
    return this.conferences.getCode(context, id);
  }

  @Get(':id/projector-link')
  @Responds(200, projectorLinkSchema)
  getProjectorLink(
    @Context() { user }: RequestContext,
    @IdParam() id: string,
  ): Promise<ProjectorLink> {
    return this.projector.getLink(user.programId, id);
  }

  @Get(':id/roster')
  @Responds(200, conferenceRosterSchema)
  getRoster(
    @Context() { user }: RequestContext,
    @IdParam() id: string,
  ): Promise<ConferenceRoster> {
    return this.roster.getRoster(user.programId, id);
  }

  @Post(':id/corrections')
  @Responds(201, attendanceSchema)
  correctAttendance(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: attendanceCorrectionSchema }) body: AttendanceCorrection,
  ): Promise<Attendance> {
    return this.roster.correctAttendance(context, id, body);
  }
}
