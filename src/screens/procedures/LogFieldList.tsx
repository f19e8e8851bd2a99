import { MAX_LOG_FIELDS } from '@wardtally/domain';
import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import LogFieldCard from '../../components/procedures/LogFieldCard';
import Section from '../../components/Section';
import type { LogFieldsEditor } from '../../hooks/procedures/useLogFieldsEditor';

/** The choices are validated as an array, so an error can be on one element. */
function getOptionsMessage(
  error: FieldError | FieldError[] | undefined,
): string | undefined {
  return (Array.isArray(error) ? error.find(Boolean) : error)?.message;
}

export default function LogFieldList({
  editor,
}: {
  editor: LogFieldsEditor;
}): ReactElement {
  const { drafts, errors, retiredFields } = editor;
  const isFull = drafts.length >= MAX_LOG_FIELDS;
  return (
    <>
      <Column gap="sm">
        {drafts.map((draft, index) => (
          <LogFieldCard
            key={draft.key}
            draft={draft}
            labelError={errors.fields?.[index]?.label?.message}
            optionsError={getOptionsMessage(errors.fields?.[index]?.options)}
            isSaved={editor.isFieldSaved(draft.key)}
            isExpanded={draft.key === editor.expandedKey}
            isFirst={index === 0}
            isLast={index === drafts.length - 1}
            onToggle={() => editor.toggleExpanded(draft.key)}
            onChange={editor.updateField}
            onMove={offset => editor.moveField(index, offset)}
            onRetire={() => editor.retireField(draft.key)}
          />
        ))}
        <Button
          label="Add a field"
          icon="plus"
          variant="secondary"
          isDisabled={isFull}
          onPress={editor.addField}
        />
      </Column>
      {retiredFields.length > 0 && (
        <Section title="Retired when you save">
          {retiredFields.map(field => (
            <Card key={field.key}>
              <ListRow
                title={field.label}
                subtitle="Earlier logs keep their answers."
              >
                <Button
                  label="Restore"
                  accessibilityLabel={`Restore ${field.label}`}
                  variant="secondary"
                  isCompact
                  isDisabled={isFull}
                  onPress={() => editor.restoreField(field)}
                />
              </ListRow>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
