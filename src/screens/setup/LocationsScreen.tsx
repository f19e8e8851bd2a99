import type { ReactElement } from 'react';
import { listLocationRows } from '../../services/setup/catalogRows';
import CatalogListLayout from './CatalogListLayout';

export default function LocationsScreen(): ReactElement {
  return (
    <CatalogListLayout
      title="Locations"
      entryLabel="location"
      icon="map-marker-outline"
      emptyMessage="Add the wards, clinics and rooms where your trainees work, so that they can log hours."
      editorName="LocationEditor"
      listRows={listLocationRows}
    />
  );
}
