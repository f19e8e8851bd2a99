import { isTrainee } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import Screen from '../../components/Screen';
import ScreenToolbar from '../../components/ScreenToolbar';
import SelectField from '../../components/SelectField';
import Tabs from '../../components/Tabs';
import { useProgramMembers } from '../../hooks/useProgramMembers';
import EvaluationListBody from './EvaluationListBody';
import ReleaseListBody from './ReleaseListBody';
import { toPersonOption } from '../../services/catalog';

const TABS = [
  { value: 'trainees', label: 'Trainees' },
  { value: 'faculty', label: 'Faculty' },
];
const EVERYONE = { value: 'everyone', label: 'Everyone' };

export default function EvaluationResultsScreen(): ReactElement {
  const [tab, setTab] = useState('trainees');
  const [subjectId, setSubjectId] = useState<string>();
  const members = useProgramMembers().data ?? [];
  const subjects = members.filter(member =>
    tab === 'faculty' ? member.role === 'faculty' : isTrainee(member),
  );

  function selectTab(nextTab: string): void {
    setTab(nextTab);
    setSubjectId(undefined);
  }

  return (
    <Screen title="Evaluation results">
      <ScreenToolbar>
        <Tabs options={TABS} value={tab} onChange={selectTab} />
        <SelectField
          label="About"
          options={[EVERYONE, ...subjects.map(toPersonOption)]}
          value={subjectId ?? EVERYONE.value}
          onChange={value =>
            setSubjectId(value === EVERYONE.value ? undefined : value)
          }
        />
      </ScreenToolbar>
      {tab === 'faculty' ? (
        <ReleaseListBody subjectId={subjectId} />
      ) : (
        <EvaluationListBody view="completed" subjectId={subjectId} />
      )}
    </Screen>
  );
}
