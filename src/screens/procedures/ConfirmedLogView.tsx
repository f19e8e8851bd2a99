import type { Catalog, ProcedureLog } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import LogFacts from '../../components/procedures/LogFacts';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OutboxItem } from '../../services/outbox/types';
import { getProcedureName } from '../../services/procedures/logDescriptions';
import { pickAvailableChoices } from '../../services/procedures/logOptions';
import FailedItemNotice from '../settings/FailedItemNotice';

interface ConfirmedLogViewProps {
  log: ProcedureLog;
  catalog: Catalog;
  /** An edit that arrived after the confirmation. */
  failedItem: OutboxItem | undefined;
}

export default function ConfirmedLogView({
  log,
  catalog,
  failedItem,
}: ConfirmedLogViewProps): ReactElement {
  const navigation = useAppNavigation();
  const preset = pickAvailableChoices(catalog, log);
  return (
    <>
      <ScrollBody>
        {failedItem && <FailedItemNotice item={failedItem} />}
        <Card>
          <ListRow
            icon="needle"
            tone="done"
            title={getProcedureName(catalog, log.procedureId)}
            subtitle={`Confirmed by ${log.observerName}`}
          />
          <LogFacts log={log} catalog={catalog} />
        </Card>
        <Notice
          tone="done"
          icon="lock-outline"
          message="This log counts toward your privileges and is locked."
        />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label="Log this procedure again"
          icon="repeat"
          variant="secondary"
          onPress={() => navigation.replace('ProcedureLogger', { preset })}
        />
      </ScreenFooter>
    </>
  );
}
