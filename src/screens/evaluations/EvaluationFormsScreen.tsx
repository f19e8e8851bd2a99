import {
  buildStarterFormFields,
  STARTER_EVALUATION_FORMS,
  type EvaluationForm,
  type StarterEvaluationForm,
} from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListBody from '../../components/ListBody';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import SelectSheet from '../../components/SelectSheet';
import StatusPill from '../../components/StatusPill';
import { colors } from '../../config/theme';
import { useEvaluationForms } from '../../hooks/evaluations/useEvaluationForms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { describeForm } from '../../services/evaluations/evaluationText';

const BLANK_FORM: StarterEvaluationForm = {
  name: '',
  audience: 'gme',
  questions: [['scale', '']],
};

const STARTER_OPTIONS = [
  { value: 'blank', label: 'Blank form' },
  ...STARTER_EVALUATION_FORMS.map(starter => ({
    value: starter.name,
    label: starter.name,
    description: describeForm(starter),
  })),
];

export default function EvaluationFormsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const query = useEvaluationForms();
  const starterSheet = useDisclosure();
  const forms = query.data ?? [];

  function openForm({
    id,
    version,
    name,
    audience,
    questions,
  }: EvaluationForm): void {
    navigation.navigate('EvaluationFormEditor', {
      formId: id,
      version,
      fields: { name, audience, questions },
    });
  }

  function openStarter(starterName: string): void {
    const starter = STARTER_EVALUATION_FORMS.find(
      ({ name }) => name === starterName,
    );
    starterSheet.close();
    navigation.navigate('EvaluationFormEditor', {
      formId: createId(),
      fields: buildStarterFormFields(starter ?? BLANK_FORM, createId),
    });
  }

  return (
    <Screen title="Evaluation forms">
      <ListBody
        loadState={query}
        items={[
          ...forms.filter(form => !form.retiredAt),
          ...forms.filter(form => form.retiredAt),
        ]}
        getKey={form => form.id}
        renderItem={form => (
          <Card onPress={() => openForm(form)}>
            <ListRow
              icon="clipboard-text-outline"
              tone={form.retiredAt ? 'neutral' : 'brand'}
              title={form.name}
              subtitle={describeForm(form)}
            >
              {form.retiredAt ? (
                <StatusPill tone="neutral" label="Retired" />
              ) : (
                <Icon name="chevron-right" color={colors.muted} />
              )}
            </ListRow>
          </Card>
        )}
        emptyState={{
          icon: 'clipboard-edit-outline',
          title: 'No forms yet',
          message: 'Tap New form to adapt a starter form or write your own.',
        }}
      />
      <ScreenFooter>
        <Button label="New form" icon="plus" onPress={starterSheet.open} />
      </ScreenFooter>
      <SelectSheet
        isVisible={starterSheet.isOpen}
        title="Start from"
        options={STARTER_OPTIONS}
        selectedValues={[]}
        onSelect={openStarter}
        onClose={starterSheet.close}
      />
    </Screen>
  );
}
