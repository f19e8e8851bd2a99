import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ScanFeedbackCard from '../../components/scan/ScanFeedbackCard';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import { useScan } from '../../hooks/scan/useScan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import CameraGate from './CameraGate';
import Scanner from './Scanner';

export default function ScanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { feedback, submitCode, resetScan } = useScan();
  const hasFailed = feedback?.status === 'failed';

  return (
    <Screen title="Scan">
      {feedback ? (
        <ScrollBody>
          <ScanFeedbackCard {...feedback} />
          <Button
            label="Scan again"
            icon="qrcode-scan"
            variant={hasFailed ? 'primary' : 'text'}
            isDisabled={feedback.status === 'checking'}
            onPress={resetScan}
          />
        </ScrollBody>
      ) : (
        <CameraGate>
          <Scanner onCodeRead={submitCode} />
        </CameraGate>
      )}
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Attendance history"
            variant="secondary"
            onPress={() => navigation.navigate('AttendanceHistory')}
          />
          {feedback && (
            <Button
              label="Home"
              variant={hasFailed ? 'secondary' : 'primary'}
              onPress={navigation.popToTop}
            />
          )}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
