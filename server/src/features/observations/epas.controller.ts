import { Body, Controller, Post, Put } from '@nestjs/common';
import {
  epaPageSchema,
  epaSchema,
  epaUpdateSchema,
  newEpaSchema,
  type Epa,
  type EpaUpdate,
  type NewEpa,
  type Page,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EpasService } from './epas.service';

@Controller('api/epas')
@Roles('coordinator')
export class EpasController {
  constructor(private readonly epas: EpasService) {}

  @Post()
  @Responds(201, epaSchema)
  createEpa(
    @Context() context: RequestContext,
    @Body({ schema: newEpaSchema }) body: NewEpa,
  ): Promise<Epa> {
    return this.epas.createEpa(context, body);
  }

  @Put(':id')
  @Responds(200, epaSchema)
  updateEpa(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: epaUpdateSchema }) body: EpaUpdate,
  ): Promise<Epa> {
    return this.epas.updateEpa(context, id, body);
  }

  @Post('add-starters')
  @Responds(200, epaPageSchema)
  addStarterEpas(@Context() context: RequestContext): Promise<Page<Epa>> {
    return this.epas.addStarterEpas(context);
  }
}
