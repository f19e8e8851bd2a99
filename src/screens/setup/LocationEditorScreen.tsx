import { locationFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import FormTextField from '../../components/FormTextField';
import ScrollBody from '../../components/ScrollBody';
import DepartmentField from '../../components/setup/DepartmentField';
import RetiredField from '../../components/setup/RetiredField';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import { getDefaultDepartmentId } from '../../services/setup/setupOptions';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryFooter from './CatalogEntryFooter';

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
  const { control } = editor;
  return (
    <>
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
        />
        <DepartmentField
          control={control}
          name="departmentId"
          catalog={catalog}
          label="Department"
          hint="Procedures logged here from now on count toward this department."
        />
        {entry && <RetiredField control={control} name="retired" />}
      </ScrollBody>
      <CatalogEntryFooter editor={editor} />
    </>
  );
}

export default function LocationEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="location" Form={LocationForm} />;
}
