export default function SetupHomeSection(): null {
  return null;
}
