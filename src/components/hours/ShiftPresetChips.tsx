import type { Catalog, HourFields } from '@wardtally/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import {
  applyPreset,
  formatPresetLabel,
  type ShiftPreset,
} from '../../services/hours/shiftPresets';
import ChipGroup from '../ChipGroup';
import Field from '../Field';

const LABEL = 'Your recent shifts';

interface ShiftPresetChipsProps {
  presets: readonly ShiftPreset[];
  fields: HourFields;
  catalog: Catalog;
  onChange(fields: HourFields): void;
}

function ShiftPresetChips({
  presets,
  fields,
  catalog,
  onChange,
}: ShiftPresetChipsProps): ReactElement | null {
  if (presets.length === 0) {
    return null;
  }
  const currentLabel = formatPresetLabel(fields, catalog);
  return (
    <Field label={LABEL}>
      <ChipGroup
        label={LABEL}
        options={presets.map(({ label }, index) => ({ label, value: index }))}
        value={presets.findIndex(preset => preset.label === currentLabel)}
        onChange={index => onChange(applyPreset(presets[index], fields.date))}
      />
    </Field>
  );
}

export default memo(ShiftPresetChips, isDeepEqual);
