import { Body, Controller, Get, Put } from '@nestjs/common';
import {
  leaveChangeSchema,
  leaveDatePageSchema,
  type LeaveChange,
  type Page,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { LeaveService } from './leave.service';

@Controller('api/leave-days')
@Roles('gme')
export class LeaveController {
  constructor(private readonly leave: LeaveService) {}

  @Get()
  @Responds(200, leaveDatePageSchema)
  listLeaveDates(@Context() context: RequestContext): Promise<Page<string>> {
    return this.leave.listLeaveDates(context);
  }

  @Put()
  @Responds(200, leaveChangeSchema)
  changeLeave(
    @Context() context: RequestContext,
    @Body({ schema: leaveChangeSchema }) body: LeaveChange,
  ): Promise<LeaveChange> {
    return this.leave.changeLeave(context, body);
  }
}
