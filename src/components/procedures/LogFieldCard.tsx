import { LOG_FIELD_TYPES } from '@wardtally/domain';
import type { ReactElement } from 'react';
import {
  toPreviewField,
  type LogFieldDraft,
} from '../../services/procedures/logFieldDrafts';
import { LOG_FIELD_TYPE_LABELS } from '../../types/procedures';
import Button from '../Button';
import Card from '../Card';
import Checkbox from '../Checkbox';
import ChipGroup from '../ChipGroup';
import Column from '../Column';
import Field from '../Field';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import RemoveButton from '../RemoveButton';
import Row from '../Row';
import TextField from '../TextField';

const TYPE_OPTIONS = LOG_FIELD_TYPES.map(value => ({
  value,
  label: LOG_FIELD_TYPE_LABELS[value],
}));

interface LogFieldCardProps {
  draft: LogFieldDraft;
  labelError?: string;
  optionsError?: string;
  /** A saved field can be restored after `onRetire`; a new one is lost. */
  isSaved: boolean;
  isExpanded: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle(): void;
  onChange(draft: LogFieldDraft): void;
  onMove(offset: number): void;
  onRetire(): void;
}

export default function LogFieldCard({
  draft,
  labelError,
  optionsError,
  isSaved,
  isExpanded,
  isFirst,
  isLast,
  onToggle,
  onChange,
  onMove,
  onRetire,
}: LogFieldCardProps): ReactElement {
  const { label, type, required } = toPreviewField(draft);
  return (
    <Card testID="log-field">
      <ListRow
        title={label}
        subtitle={`${LOG_FIELD_TYPE_LABELS[type]} · ${required ? 'Required' : 'Optional'}`}
      >
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            label={`Move ${label} up`}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${label} down`}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton
            icon={isExpanded ? 'check' : 'pencil-outline'}
            label={`${isExpanded ? 'Finish editing' : 'Edit'} ${label}`}
            isRaised
            onPress={onToggle}
          />
        </Row>
      </ListRow>
      {isExpanded && (
        <Column gap="md">
          <TextField
            label="Label"
            value={draft.label}
            error={labelError}
            autoFocus={draft.label === ''}
            onChangeText={text => onChange({ ...draft, label: text })}
          />
          <Field label="Type">
            <ChipGroup
              label="Type"
              options={TYPE_OPTIONS}
              value={type}
              onChange={nextType => onChange({ ...draft, type: nextType })}
            />
          </Field>
          {type === 'select' && (
            <TextField
              label="Choices"
              hint="One on each line."
              value={draft.options}
              error={optionsError}
              multiline
              onChangeText={options => onChange({ ...draft, options })}
            />
          )}
          <Row isSpread isWrapping>
            <Checkbox
              label="Required"
              isChecked={required}
              onChange={isChecked =>
                onChange({ ...draft, required: isChecked })
              }
            />
            {isSaved ? (
              <Button
                label="Retire field"
                variant="dangerOutline"
                isCompact
                onPress={onRetire}
              />
            ) : (
              <RemoveButton
                itemLabel="this field"
                itemText={draft.label || draft.options}
                onRemove={onRetire}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}
