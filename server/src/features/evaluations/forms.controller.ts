import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import {
  evaluationFormPageSchema,
  evaluationFormSchema,
  evaluationFormUpdateSchema,
  newEvaluationFormSchema,
  versionBodySchema,
  type EvaluationForm,
  type EvaluationFormUpdate,
  type NewEvaluationForm,
  type Page,
  type VersionBody,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { EvaluationFormsService } from './forms.service';

@Controller('api/evaluation-forms')
@Roles('coordinator')
export class EvaluationFormsController {
  constructor(private readonly forms: EvaluationFormsService) {}

  @Get()
  @Responds(200, evaluationFormPageSchema)
  listForms(@Context() context: RequestContext): Promise<Page<EvaluationForm>> {
    return this.forms.listForms(context);
  }

  @Post()
  @Responds(201, evaluationFormSchema)
  createForm(
    @Context() context: RequestContext,
    @Body({ schema: newEvaluationFormSchema }) body: NewEvaluationForm,
  ): Promise<EvaluationForm> {
    return this.forms.createForm(context, body);
  }

  @Put(':id')
  @Responds(200, evaluationFormSchema)
  updateForm(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: evaluationFormUpdateSchema }) body: EvaluationFormUpdate,
  ): Promise<EvaluationForm> {
    return this.forms.updateForm(context, id, body);
  }

  @Post(':id/retire')
  @Responds(200, evaluationFormSchema)
  retireForm(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<EvaluationForm> {
    return this.forms.retireForm(context, { id, version });
  }

  @Post(':id/restore')
  @Responds(200, evaluationFormSchema)
  restoreForm(
    @Context() context: RequestContext,
    @IdParam() id: string,
    @Body({ schema: versionBodySchema }) { version }: VersionBody,
  ): Promise<EvaluationForm> {
    return this.forms.restoreForm(context, { id, version });
  }
}
