export default function ReportsHomeSection(): null {
  return null;
}
