import { getWindowTotals } from '@wardtally/domain';
import type { ReactElement } from 'react';
import HoursFigures from '../../components/hours/HoursFigures';
import { useHours } from '../../hooks/hours/useHours';

export default function HoursHomeSection(): ReactElement {
  const { entries, today, loadState } = useHours();
  return (
    <HoursFigures
      {...getWindowTotals(entries, today)}
      isLoaded={loadState.hasData}
    />
  );
}
