import { Module } from '@nestjs/common';
import { EvaluationAssignmentsController } from './assignments.controller';
import { EvaluationAssignmentsService } from './assignments.service';
import { EvaluationsController } from './evaluations.controller';
import { EvaluationsService } from './evaluations.service';
import { EvaluationFormsController } from './forms.controller';
import { EvaluationFormsService } from './forms.service';
import { EvaluationListsController } from './lists.controller';
import { EvaluationListsService } from './lists.service';

@Module({
  controllers: [
    EvaluationListsController,
    EvaluationsController,
    EvaluationFormsController,
    EvaluationAssignmentsController,
  ],
  providers: [
    EvaluationListsService,
    EvaluationsService,
    EvaluationFormsService,
    EvaluationAssignmentsService,
  ],
})
export class EvaluationsModule {}
