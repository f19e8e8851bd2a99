import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { useReminderSettings } from '../../hooks/notifications/useReminderSettings';
import { REMINDER_TIME } from '../../services/notifications/reminders';

export default function NotificationsSection(): ReactElement {
  const { settings, setEnabled, openSystemSettings } = useReminderSettings();
  return (
    <Section title="Notifications">
      <Card>
        <Checkbox
          label="Remind me of pending work"
          isChecked={settings?.isActive ?? false}
          onChange={setEnabled}
        />
        <AppText variant="caption">
          A badge on the app icon, and one reminder a day at {REMINDER_TIME}{' '}
          while work is pending. They show only counts.
        </AppText>
        {settings?.isBlocked && (
          <Notice
            tone="pending"
            message="Notifications for Wardtally are off in your phone’s settings."
          >
            <Button
              label="Open settings"
              variant="secondary"
              isCompact
              onPress={openSystemSettings}
            />
          </Notice>
        )}
      </Card>
    </Section>
  );
}
