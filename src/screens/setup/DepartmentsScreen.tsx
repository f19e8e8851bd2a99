import type { ReactElement } from 'react';
import { listDepartmentRows } from '../../services/setup/catalogRows';
import CatalogListLayout from './CatalogListLayout';

export default function DepartmentsScreen(): ReactElement {
  return (
    <CatalogListLayout
      title="Departments"
      entryLabel="department"
      icon="hospital-building"
      emptyMessage="Every person and location belongs to a department. Add the first one."
      editorName="DepartmentEditor"
      listRows={listDepartmentRows}
    />
  );
}
