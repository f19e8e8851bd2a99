import {
  observationRatingSchema,
  type Observation,
  type ObservationRating,
} from '@wardtally/domain';
import { z } from 'zod';

export const EMPTY_RATING_FORM = { level: '', comment: '' };

/** Accepts any body, so that invalid input can be shown again with its errors. */
export const ratingFormSchema = z
  .object({ level: z.string().catch(''), comment: z.string().catch('') })
  .catch(EMPTY_RATING_FORM);
export type RatingForm = z.infer<typeof ratingFormSchema>;

export type RatingFormErrors = Partial<Record<keyof RatingForm, string[]>>;

/** Returns either the rating or the errors of each field. */
export function parseRatingForm(
  form: RatingForm,
  { levels }: Observation,
): { rating?: ObservationRating; errors?: RatingFormErrors } {
  const level = Number(form.level);
  const { data, error } = observationRatingSchema.safeParse({
    level: level <= levels.length ? level : undefined,
    // Browsers submit a line break as CRLF, but count it as one for maxlength.
    comment: form.comment.replaceAll('\r\n', '\n'),
  });
  return { rating: data, errors: error && z.flattenError(error).fieldErrors };
}
