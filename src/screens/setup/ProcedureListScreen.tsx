import type { ReactElement } from 'react';
import { listProcedureRows } from '../../services/setup/catalogRows';
import CatalogListLayout from './CatalogListLayout';

export default function ProcedureListScreen(): ReactElement {
  return (
    <CatalogListLayout
      title="Procedures"
      entryLabel="procedure"
      icon="needle"
      emptyMessage="Add the procedures that your residents log, and where each is done."
      editorName="ProcedureEditor"
      listRows={listProcedureRows}
    />
  );
}
