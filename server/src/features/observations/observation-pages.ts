import {
  getObservationLevelLabel,
  MAX_OBSERVATION_COMMENT_LENGTH,
  type Observation,
} from '@wardtally/domain';
import Handlebars from 'handlebars';
import { buildMessagePage, type HtmlPage } from '../../pages/send-page';
import type { OpenedLink } from './observation-links.service';
import { formatObservedAt } from './observation-mail';
import type { RatingForm, RatingFormErrors } from './rating-form';

const STYLES = `
form { display: grid; gap: 12px; }
form p { margin: 0; font-size: 14px; }
fieldset, .field { display: grid; gap: 8px; min-width: 0; margin: 0; padding: 0; border: 0; }
legend { margin-bottom: 8px; padding: 0; }
legend, .field label, dt { font-size: 14px; font-weight: 700; }
strong { color: var(--text); }
.level, textarea {
  padding: 12px 14px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--card); color: inherit; font: inherit;
}
.level { display: flex; align-items: center; gap: 12px; min-height: 52px; cursor: pointer; }
.level input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--brand); }
.level:has(:checked) { border-color: var(--brand); background: var(--tint); color: var(--brand); }
textarea { width: 100%; resize: vertical; }
dl, dd { margin: 0; }
dd { color: var(--secondary); white-space: pre-wrap; }
dd + dt { margin-top: 12px; }
button:active { opacity: 0.7; }
button.danger { background: var(--danger); }
.error { color: var(--danger); }`;

const HEADING_TEMPLATE = `<div class="card">
  <h1>Observation of {{observation.traineeName}}</h1>
  <p><strong>{{observation.epaTitle}}</strong><br>{{observation.epaCode}} · {{observedAt}}</p>
</div>`;

const renderRatingForm = Handlebars.compile(`${HEADING_TEMPLATE}
<form method="post">
  <fieldset>
    <legend>How much supervision was needed?</legend>
    {{#each levelOptions}}
    <label class="level">
      <input type="radio" name="level" value="{{value}}" required{{#if isChecked}} checked{{/if}}>
      {{value}}. {{label}}
    </label>
    {{/each}}
    {{#if errors.level}}<p class="error" role="alert">{{errors.level.[0]}}</p>{{/if}}
  </fieldset>
  <div class="field">
    <label for="comment">Comment (optional)</label>
    <textarea id="comment" name="comment" rows="3" maxlength="${MAX_OBSERVATION_COMMENT_LENGTH}"
      placeholder="What went well, and what to try next" aria-describedby="hint">{{comment}}</textarea>
    {{#if errors.comment}}<p class="error" role="alert">{{errors.comment.[0]}}</p>{{/if}}
    <p id="hint">Leave out patient identifiers.</p>
  </div>
  <button>Submit rating</button>
  <p>By submitting, you confirm that you are {{observation.supervisorName}} and observed this. The rating is final.</p>
</form>`);

const renderReceipt = Handlebars.compile(`${HEADING_TEMPLATE}
<dl class="card">
  <dt>Level {{observation.level}} of {{observation.levels.length}}</dt>
  <dd>{{levelLabel}}</dd>
  {{#if observation.comment}}<dt>Comment</dt><dd>{{observation.comment}}</dd>{{/if}}
  <dt>Name typed on the trainee’s device</dt>
  <dd>{{observation.supervisorName}}</dd>
</dl>
<form method="post">
  <p>If this is what you entered, close this page. If not, dispute it: it will be marked as disputed and left out of the trainee’s progress. That cannot be undone.</p>
  <button class="danger">Dispute this observation</button>
</form>`);

export function buildRatingPage(
  { observation, timeZone }: OpenedLink,
  form: RatingForm,
  errors?: RatingFormErrors,
): HtmlPage {
  const levelOptions = observation.levels.map((label, index) => ({
    label,
    value: index + 1,
    isChecked: index + 1 === Number(form.level),
  }));
  return {
    title: 'Rate an observation',
    styles: STYLES,
    content: renderRatingForm({
      observation,
      observedAt: formatObservedAt(observation, timeZone),
      levelOptions,
      comment: form.comment,
      errors,
    }),
  };
}

export function buildReceiptPage({
  observation,
  timeZone,
}: OpenedLink): HtmlPage {
  return {
    title: 'Observation receipt',
    styles: STYLES,
    content: renderReceipt({
      observation,
      observedAt: formatObservedAt(observation, timeZone),
      levelLabel: getObservationLevelLabel(observation),
    }),
  };
}

export function buildCompletedPage(observation: Observation): HtmlPage {
  return buildMessagePage(
    'Thank you',
    `Your rating, “${getObservationLevelLabel(observation)}”, is recorded, and ${observation.traineeName} can read it. You can close this page.`,
  );
}

export function buildDisputedPage({ traineeName }: Observation): HtmlPage {
  return buildMessagePage(
    'Dispute recorded',
    `The observation is marked as disputed and left out of the progress of ${traineeName}. You can close this page.`,
  );
}
