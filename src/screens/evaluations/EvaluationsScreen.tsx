import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenToolbar from '../../components/ScreenToolbar';
import Tabs from '../../components/Tabs';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';
import EvaluationListBody from './EvaluationListBody';
import ReleaseListBody from './ReleaseListBody';

const TABS = [
  { value: 'todo', label: 'To do' },
  { value: 'completed', label: 'Completed' },
  { value: 'requested', label: 'Requested' },
] as const;

const COMPLETED_VIEWS = [
  { value: 'by_me', label: 'By me' },
  { value: 'about_me', label: 'About me' },
] as const;

export default function EvaluationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isFaculty = useSession().user.role === 'faculty';
  const tab = useRouteParams<'Evaluations'>()?.tab ?? 'todo';
  const [completedView, setCompletedView] = useState<'by_me' | 'about_me'>(
    isFaculty ? 'by_me' : 'about_me',
  );
  const view = tab === 'completed' ? completedView : tab;
  return (
    <Screen title="Evaluations">
      <ScreenToolbar>
        <Tabs
          options={TABS}
          value={tab}
          onChange={nextTab => navigation.setParams({ tab: nextTab })}
        />
        {tab === 'completed' && (
          <ChipGroup
            label="Completed evaluations"
            options={COMPLETED_VIEWS}
            value={completedView}
            onChange={value => setCompletedView(value)}
          />
        )}
      </ScreenToolbar>
      {isFaculty && view === 'about_me' ? (
        <ReleaseListBody />
      ) : (
        <EvaluationListBody view={view} />
      )}
      <ScreenFooter>
        <Button
          label="Request evaluation"
          icon="plus"
          onPress={() => navigation.navigate('RequestEvaluation')}
        />
      </ScreenFooter>
    </Screen>
  );
}
