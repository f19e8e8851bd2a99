import { procedureFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import MultiSelectField from '../../components/MultiSelectField';
import ScrollBody from '../../components/ScrollBody';
import RetiredField from '../../components/setup/RetiredField';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import { listProcedureLocationOptions } from '../../services/setup/setupOptions';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryFooter from './CatalogEntryFooter';
import MissingSetupNotice from './MissingSetupNotice';

function ProcedureForm({ catalog, entryId }: CatalogFormProps): ReactElement {
  const entry = catalog.procedures.find(({ id }) => id === entryId);
  const locationOptions = listProcedureLocationOptions(
    catalog,
    entry?.locationIds,
  );
  const editor = useCatalogEntryEditor({
    entry,
    fields: {
      name: entry?.name ?? '',
      locationIds: entry?.locationIds ?? [],
      retired: entry?.retired ?? false,
    },
    schema: procedureFieldsSchema,
    send: (api, edit, metadata) => api.setup.saveProcedure(edit, metadata),
  });
  const { control } = editor;
  return (
    <>
      <ScrollBody>
        <FormTextField control={control} name="name" label="Name" />
        <Controller
          control={control}
          name="locationIds"
          render={({ field, fieldState }) => (
            <MultiSelectField
              label="Where it is done"
              hint="Residents can log it only at these locations."
              error={fieldState.error?.message}
              options={locationOptions}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {locationOptions.length === 0 && (
          <MissingSetupNotice step="locations" />
        )}
        {entry && <RetiredField control={control} name="retired" />}
      </ScrollBody>
      <CatalogEntryFooter editor={editor} />
    </>
  );
}

export default function ProcedureEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="procedure" Form={ProcedureForm} />;
}
