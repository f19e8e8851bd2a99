import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Public } from '../../http/access';
import { sendPage } from '../../pages/send-page';
import { PROJECTOR_ROUTE, ProjectorService } from './projector.service';

@Controller(PROJECTOR_ROUTE)
@Public()
export class ProjectorController {
  constructor(private readonly projector: ProjectorService) {}

  @Get(':token')
  @ApiProduces('text/html')
  async showPage(
    @Param('token', { schema: z.string() }) token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { status, page } = await this.projector.getPage(token);
    sendPage(reply, status, page);
  }
}
