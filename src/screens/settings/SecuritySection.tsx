export default function SecuritySection(): null {
  return null;
}
