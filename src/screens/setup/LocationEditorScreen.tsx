import { locationFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import DepartmentField from '../../components/setup/DepartmentField';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import { getDefaultDepartmentId } from '../../services/setup/setupOptions';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryForm from './CatalogEntryForm';

function LocationForm({ catalog, entryId }: CatalogFormProps): ReactElement {
  const entry = catalog.locations.find(({ id }) => id === entryId);
  const editor = useCatalogEntryEditor({
    entry,
    fields: {
      name: entry?.name ?? '',
      departmentId: entry?.departmentId ?? getDefaultDepartmentId(catalog),
      retired: entry?.retired ?? false,
    },
    schema: locationFieldsSchema,
    send: (api, edit, metadata) => api.setup.saveLocation(edit, metadata),
  });
  return (
    <CatalogEntryForm editor={editor} nameCapitalization="words">
      <DepartmentField
        control={editor.control}
        name="departmentId"
        catalog={catalog}
        label="Department"
        hint="Procedures logged here from now on count toward this department."
      />
    </CatalogEntryForm>
  );
}

export default function LocationEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="location" Form={LocationForm} />;
}
