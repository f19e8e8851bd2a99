import {
  formatCount,
  formatMonthDay,
  type Evaluation,
} from '@wardtally/domain';
import type { UserMail } from '../../mail/mail-queue';

type MailTopic = Pick<Evaluation, 'formName' | 'dueAt'>;

function buildText(opening: string, { formName, dueAt }: MailTopic): string {
  return [
    opening,
    `Form: ${formName}\nDue: ${formatMonthDay(dueAt)}`,
    'Open Wardtally and go to Evaluations to answer.',
  ].join('\n\n');
}

export function buildRequestMail(evaluation: Evaluation): UserMail {
  const subject = `${evaluation.subjectName} asked you for an evaluation`;
  return {
    userId: evaluation.evaluatorId,
    subject,
    text: buildText(`${subject}.`, evaluation),
  };
}

export function buildReminderMail(evaluation: Evaluation): UserMail {
  const subject = `Reminder: your evaluation of ${evaluation.subjectName}`;
  return {
    userId: evaluation.evaluatorId,
    subject,
    text: buildText(`${subject} is still open.`, evaluation),
  };
}

/** Builds one mail per evaluator, however many of `openEvaluations` are theirs. */
export function buildAssignmentMails(
  prefix: 'New' | 'Reminder',
  assignment: MailTopic,
  openEvaluations: readonly { evaluatorId: string }[],
): UserMail[] {
  const countsByEvaluator = new Map<string, number>();
  for (const { evaluatorId } of openEvaluations) {
    countsByEvaluator.set(
      evaluatorId,
      (countsByEvaluator.get(evaluatorId) ?? 0) + 1,
    );
  }
  return [...countsByEvaluator].map(([userId, count]) => {
    const summary = `${formatCount(count, 'evaluation')} to complete`;
    return {
      userId,
      subject: `${prefix}: ${summary}`,
      text: buildText(`You have ${summary}.`, assignment),
    };
  });
}
