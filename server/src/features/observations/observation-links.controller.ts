import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Res,
  UseFilters,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Public } from '../../http/access';
import { sendPage } from '../../pages/send-page';
import { LinkErrorFilter } from './link-error.filter';
import { ObservationLinksService } from './observation-links.service';
import { DISPUTE_LINK_ROUTE, REQUEST_LINK_ROUTE } from './observation-mail';
import {
  buildCompletedPage,
  buildDisputedPage,
  buildRatingPage,
  buildReceiptPage,
} from './observation-pages';
import {
  EMPTY_RATING_FORM,
  parseRatingForm,
  ratingFormSchema,
  type RatingForm,
} from './rating-form';

function TokenParam(): ParameterDecorator {
  return Param('token', { schema: z.string() });
}

/** A GET changes nothing, because mail scanners open links. */
@Controller()
@Public()
@UseFilters(LinkErrorFilter)
@ApiProduces('text/html')
export class ObservationLinksController {
  constructor(private readonly links: ObservationLinksService) {}

  @Get(`${REQUEST_LINK_ROUTE}/:token`)
  async showRatingForm(
    @TokenParam() token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const link = await this.links.openRequestLink(token);
    sendPage(reply, 200, buildRatingPage(link, EMPTY_RATING_FORM));
  }

  @Post(`${REQUEST_LINK_ROUTE}/:token`)
  async submitRatingForm(
    @TokenParam() token: string,
    @Body({ schema: ratingFormSchema }) form: RatingForm,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const link = await this.links.openRequestLink(token);
    const { rating, errors } = parseRatingForm(form, link.observation);
    if (!rating) {
      sendPage(reply, 400, buildRatingPage(link, form, errors));
      return;
    }
    const observation = await this.links.completeObservation(link, rating);
    sendPage(reply, 200, buildCompletedPage(observation));
  }

  @Get(`${DISPUTE_LINK_ROUTE}/:token`)
  async showReceipt(
    @TokenParam() token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const link = await this.links.openDisputeLink(token);
    sendPage(reply, 200, buildReceiptPage(link));
  }

  @Post(`${DISPUTE_LINK_ROUTE}/:token`)
  async submitDispute(
    @TokenParam() token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const link = await this.links.openDisputeLink(token);
    const observation = await this.links.disputeObservation(link);
    sendPage(reply, 200, buildDisputedPage(observation));
  }
}
