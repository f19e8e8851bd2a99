import { formatCount, matchesSearch } from '@wardtally/domain';
import { useCallback, useState, type ReactElement } from 'react';
import Card from '../../components/Card';
import type { EmptyStateProps } from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListBody from '../../components/ListBody';
import ListRow from '../../components/ListRow';
import TargetCard from '../../components/procedures/TargetCard';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { colors } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';

const NO_PROCEDURES: EmptyStateProps = {
  icon: 'target',
  title: 'No procedures yet',
  message: 'Once your program has procedures, set their targets here.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No procedure matches',
  message: 'Check the spelling, or clear the search.',
};

export default function TargetsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const { procedures = [], requiredLogFields = [] } = catalog.data ?? {};
  const openEditor = useCallback(
    (procedureId: string) =>
      navigation.navigate('TargetEditor', { procedureId }),
    [navigation],
  );

  return (
    <Screen title="Targets">
      <ListBody
        loadState={catalog}
        items={procedures.filter(
          ({ name, retired }) => !retired && matchesSearch(name, query),
        )}
        getKey={procedure => procedure.id}
        header={
          <>
            <Card onPress={() => navigation.navigate('LogFields')}>
              <ListRow
                icon="form-select"
                title="Log fields"
                subtitle={`${formatCount(requiredLogFields.length, 'field')} on each procedure log`}
              >
                <Icon name="chevron-right" color={colors.muted} />
              </ListRow>
            </Card>
            <SearchField
              label="Search procedures"
              value={query}
              onChange={setQuery}
            />
          </>
        }
        emptyState={
          query.trim()
            ? NO_MATCHES
            : {
                ...NO_PROCEDURES,
                action: {
                  label: 'Add a procedure',
                  onPress: () => navigation.navigate('ProcedureEditor', {}),
                },
              }
        }
        renderItem={procedure => (
          <TargetCard procedure={procedure} onOpen={openEditor} />
        )}
      />
    </Screen>
  );
}
