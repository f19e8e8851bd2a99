import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import {
  attendancePageSchema,
  pageQuerySchema,
  scanRequestSchema,
  scanResultSchema,
  TRAINEE_ROLES,
  type AttendanceRecord,
  type Page,
  type PageQuery,
  type ScanRequest,
  type ScanResult,
} from '@wardtally/domain';
import type { FastifyReply } from 'fastify';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { AttendanceService } from './attendance.service';

@Controller('api/attendance')
@Roles(...TRAINEE_ROLES)
export class AttendanceController {
  constructor(private readonly attendance: AttendanceService) {}

  @Get()
  @Responds(200, attendancePageSchema)
  listAttendance(
    @Context() { user }: RequestContext,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<AttendanceRecord>> {
    return this.attendance.listAttendance(user.id, query);
  }

  @Post('scans')
  @Responds(201, scanResultSchema)
  @ApiResponse({
    status: 200,
    description: 'Already recorded',
    standardSchema: scanResultSchema,
  })
  async recordScan(
    @Context() context: RequestContext,
    @Body({ schema: scanRequestSchema }) { payload }: ScanRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ScanResult> {
    const result = await this.attendance.recordScan(context, payload);
    if (result.outcome === 'duplicate') {
      reply.status(200);
    }
    return result;
  }
}
