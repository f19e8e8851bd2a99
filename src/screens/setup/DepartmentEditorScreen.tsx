import { departmentFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryForm from './CatalogEntryForm';

function DepartmentForm({ catalog, entryId }: CatalogFormProps): ReactElement {
  const entry = catalog.departments.find(({ id }) => id === entryId);
  const editor = useCatalogEntryEditor({
    entry,
    fields: { name: entry?.name ?? '', retired: entry?.retired ?? false },
    schema: departmentFieldsSchema,
    send: (api, edit, metadata) => api.setup.saveDepartment(edit, metadata),
  });
  return <CatalogEntryForm editor={editor} nameCapitalization="words" />;
}

export default function DepartmentEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="department" Form={DepartmentForm} />;
}
