export default function NotificationsSection(): null {
  return null;
}
