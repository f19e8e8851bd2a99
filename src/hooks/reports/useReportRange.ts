import {
  DEFAULT_REPORT_DAYS,
  getReportRangeError,
  getTrailingRange,
} from '@wardtally/domain';
import { useState } from 'react';
import type { ReportRangeFieldsProps } from '../../components/reports/ReportRangeFields';
import { useToday } from '../useToday';

export function useReportRange(): ReportRangeFieldsProps {
  const today = useToday();
  const [range, setRange] = useState(
    getTrailingRange(today, DEFAULT_REPORT_DAYS),
  );
  return {
    today,
    range,
    error: getReportRangeError(range),
    onChange: setRange,
  };
}
