import { procedureFieldsSchema } from '@wardtally/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import MultiSelectField from '../../components/MultiSelectField';
import { useCatalogEntryEditor } from '../../hooks/setup/useCatalogEntryEditor';
import { listProcedureLocationOptions } from '../../services/setup/setupOptions';
import CatalogEditorLayout, {
  type CatalogFormProps,
} from './CatalogEditorLayout';
import CatalogEntryForm from './CatalogEntryForm';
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
  return (
    <CatalogEntryForm editor={editor} nameCapitalization="sentences">
      <Controller
        control={editor.control}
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
      {locationOptions.length === 0 && <MissingSetupNotice step="locations" />}
    </CatalogEntryForm>
  );
}

export default function ProcedureEditorScreen(): ReactElement {
  return <CatalogEditorLayout entryLabel="procedure" Form={ProcedureForm} />;
}
