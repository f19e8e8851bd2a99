import { getWindowTotals } from '@wardtally/domain';
import type { ReactElement } from 'react';
import HoursFigures from '../../components/hours/HoursFigures';
import { useHours } from '../../hooks/hours/useHours';

export default function HoursHomeSection(): ReactElement | null {
  const { entries, today, loadState } = useHours();
  return loadState.hasData ? (
    <HoursFigures {...getWindowTotals(entries, today)} />
  ) : null;
}
