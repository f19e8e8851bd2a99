import { formatCount, MAX_WAITING_ITEMS } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ListBody from '../../components/ListBody';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import SelectField from '../../components/SelectField';
import WaitingItemCard from '../../components/setup/WaitingItemCard';
import { useWaitingWork } from '../../hooks/setup/useWaitingWork';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import MissingSetupNotice from './MissingSetupNotice';

export default function WaitingWorkScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { assignee } = useRouteParams<'WaitingWork'>();
  const work = useWaitingWork(assignee.id);
  const { items, selectedIds, facultyId, redirection } = work;
  const areAllSelected = selectedIds.length === items.length;
  return (
    <Screen title="Redirect work">
      <ListBody
        loadState={work.loadState}
        items={items}
        getKey={item => item.id}
        renderItem={item => (
          <WaitingItemCard
            item={item}
            isSelected={selectedIds.includes(item.id)}
            onChange={work.setItemSelected}
          />
        )}
        header={
          items.length > 0 && (
            <>
              {work.facultyOptions.length === 0 && (
                <MissingSetupNotice step="faculty" />
              )}
              <Row isSpread isWrapping>
                <AppText
                  variant="label"
                  role="heading"
                >{`Waiting on ${assignee.fullName}`}</AppText>
                <Button
                  label={areAllSelected ? 'Clear' : 'Select all'}
                  variant="text"
                  isCompact
                  onPress={() => work.setAllSelected(!areAllSelected)}
                />
              </Row>
              {items.length === MAX_WAITING_ITEMS && (
                <AppText variant="caption">{`These are the oldest ${MAX_WAITING_ITEMS}. Any others follow once you redirect them.`}</AppText>
              )}
            </>
          )
        }
        emptyState={{
          icon: 'check-circle-outline',
          title: 'Nothing to redirect',
          message: `No work is waiting on ${assignee.fullName}.`,
          action: { label: 'Done', onPress: navigation.goBack },
        }}
      />
      {items.length > 0 && (
        <ScreenFooter>
          <ErrorNotice error={redirection.error} />
          <SelectField
            label="Redirect to"
            placeholder="Choose a faculty member"
            options={work.facultyOptions}
            value={facultyId}
            onChange={work.setFacultyId}
          />
          <Button
            label={`Redirect ${formatCount(selectedIds.length, 'item')}`}
            isDisabled={!facultyId || selectedIds.length === 0}
            isLoading={redirection.isPending}
            onPress={() =>
              facultyId && redirection.run({ facultyId, itemIds: selectedIds })
            }
          />
        </ScreenFooter>
      )}
      <DiscardDialog {...work.discardGuard.dialogProps} />
    </Screen>
  );
}
