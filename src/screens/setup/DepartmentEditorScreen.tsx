import { departmentFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import FormTextField from '../../components/FormTextField';
import ScrollBody from '../../components/ScrollBody';
import RetiredField from '../../components/setup/RetiredField';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryFooter from './CatalogEntryFooter';

function DepartmentForm({ catalog, entryId }: CatalogFormProps): ReactElement {
  const entry = catalog.departments.find(({ id }) => id === entryId);
  const editor = useCatalogEntryEditor({
    entry,
    fields: { name: entry?.name ?? '', retired: entry?.retired ?? false },
    schema: departmentFieldsSchema,
    send: (api, edit, metadata) => api.setup.saveDepartment(edit, metadata),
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
        {entry && <RetiredField control={control} name="retired" />}
      </ScrollBody>
      <CatalogEntryFooter editor={editor} />
    </>
  );
}

export default function DepartmentEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="department" Form={DepartmentForm} />;
}
