import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  waitingItemPageSchema,
  workRedirectionResultSchema,
  workRedirectionSchema,
  type Page,
  type WaitingItem,
  type WorkRedirection,
  type WorkRedirectionResult,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { WaitingWorkService } from './waiting-work.service';

@Controller('api/memberships/:id/waiting-work')
@Roles('coordinator')
export class WaitingWorkController {
  constructor(private readonly waitingWork: WaitingWorkService) {}

  @Get()
  @Responds(200, waitingItemPageSchema)
  listWaitingItems(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Page<WaitingItem>> {
    return this.waitingWork.listItems(context, id);
  }

  @Post('redirect')
  @Responds(200, workRedirectionResultSchema)
  redirectWaitingItems(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: workRedirectionSchema }) body: WorkRedirection,
  ): Promise<WorkRedirectionResult> {
    return this.waitingWork.redirectItems(context, id, body);
  }
}
