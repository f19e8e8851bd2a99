// Conversions in the device's own time zone, which Hermes handles natively.
import type { LocalDateTime } from '@wardtally/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function toDeviceLocal(instant: string | Date): LocalDateTime {
  const [date, time] = format(new Date(instant), 'yyyy-MM-dd HH:mm').split(' ');
  return { date, time };
}

export function fromDeviceLocal({ date, time }: LocalDateTime): Date {
  return parseISO(`${date}T${time}`);
}

export function getDeviceDate(): string {
  return toDeviceLocal(new Date()).date;
}
