import { isDateEditable } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HourEntryRow from '../../components/hours/HourEntryRow';
import ViolationCard from '../../components/hours/ViolationCard';
import ListBody from '../../components/ListBody';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useViolationDetail } from '../../hooks/hours/useViolationDetail';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { formatRelativeDate } from '../../services/format';
import type { HourRow } from '../../types/hours';
import ExplanationSection from './ExplanationSection';

export default function ViolationDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {
    violation,
    violationRows,
    storedViolations,
    loadState,
    catalog,
    today,
  } = useViolationDetail(useRouteParams<'ViolationDetail'>());

  function renderRow(row: HourRow): ReactElement {
    const { id, date } = row.entry;
    const isEditable = isDateEditable(date, today);
    return (
      <Card>
        <ListRow title={formatRelativeDate(date, today)}>
          {!isEditable && <AppText variant="caption">Read-only</AppText>}
        </ListRow>
        <HourEntryRow
          {...row}
          catalog={catalog}
          onOpen={
            isEditable
              ? () => navigation.navigate('HourEntry', { entryId: id })
              : undefined
          }
        />
      </Card>
    );
  }

  return (
    <Screen title="Violation">
      <ListBody
        loadState={{ ...loadState, loadMore: undefined }}
        items={violationRows}
        getKey={row => row.entry.id}
        renderItem={renderRow}
        header={
          violation && (
            <>
              <ViolationCard violation={violation} />
              <ExplanationSection
                violation={violation}
                storedViolations={storedViolations}
              />
              <Section title="Entries involved" />
            </>
          )
        }
        emptyState={{
          icon: 'shield-check-outline',
          title: 'No longer a violation',
          message: 'These entries were changed and now meet the rule.',
          action: { label: 'Back to violations', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
