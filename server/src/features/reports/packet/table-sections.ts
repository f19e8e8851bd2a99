import {
  formatAttendanceSummary,
  formatCount,
  summarizeAttendance,
  SUPERVISION_LABELS,
  type ReviewPrivilege,
} from '@wardtally/domain';
import { formatAttendanceStatus, formatPrivilegeStatus } from '../labels';
import { drawHeading, type Pdf } from './layout';
import { formatDate, type Packet } from './packet';
import { drawTable, type TableColumn } from './table';

const PRIVILEGE_COLUMNS: TableColumn[] = [
  { header: 'Procedure', width: 98 },
  { header: 'Department', width: 78 },
  { header: 'In period', width: 50, align: 'center' },
  { header: 'Total', width: 34, align: 'center' },
  { header: 'Target', width: 42, align: 'center' },
  { header: 'Status', width: 64 },
  { header: 'Supervision', width: 138 },
];

const ATTENDANCE_COLUMNS: TableColumn[] = [
  { header: 'Date', width: 84 },
  { header: 'Conference', width: 300 },
  { header: 'Attendance', width: 120 },
];

function listPrivilegeCells(privilege: ReviewPrivilege): string[] {
  const supervision = SUPERVISION_LABELS[privilege.supervision];
  const reason = privilege.supervisionReason;
  return [
    privilege.procedureName,
    privilege.departmentName,
    String(privilege.completedInRange),
    String(privilege.completed),
    privilege.target > 0 ? String(privilege.target) : '–',
    formatPrivilegeStatus(privilege),
    // Line breaks could make the row taller than a page.
    reason
      ? `${supervision}\nOwn level: ${reason.replace(/\s+/g, ' ')}`
      : supervision,
  ];
}

export function drawProcedures(pdf: Pdf, { privileges, today }: Packet): void {
  const logCount = privileges.reduce(
    (total, row) => total + row.completedInRange,
    0,
  );
  drawHeading(
    pdf,
    'Procedures',
    `${formatCount(logCount, 'confirmed procedure')} in this period. Totals are as of ${formatDate(today)}.`,
  );
  drawTable(pdf, PRIVILEGE_COLUMNS, privileges.map(listPrivilegeCells));
}

export function drawAttendance(
  pdf: Pdf,
  { conferences, timeZone }: Packet,
): void {
  drawHeading(
    pdf,
    'Conference attendance',
    conferences.length > 0
      ? `Present at ${formatAttendanceSummary(summarizeAttendance(conferences))}.`
      : 'No conferences were held in this period.',
  );
  drawTable(
    pdf,
    ATTENDANCE_COLUMNS,
    conferences.map(({ start, title, attendance }) => [
      formatDate(start, timeZone),
      title,
      formatAttendanceStatus(attendance),
    ]),
  );
}
