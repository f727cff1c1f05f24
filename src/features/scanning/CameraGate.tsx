import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { AiFailureScreen } from '@/components/ai/AiFailureViews';
import { useAiEntryStatus } from '@/components/ai/useAiEntryStatus';
import { useTask } from '@/components/useTask';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import type { StepAction } from './stepParts';

interface CameraGateProps {
  header: ReactNode;
  manualAction: StepAction;
  children: ReactElement;
}

/** Renders `children` once AI is available and, after that, the camera is permitted. */
export function CameraGate(props: CameraGateProps): ReactElement {
  const { header, manualAction } = props;
  const { status, checkAgain } = useAiEntryStatus();
  if (status === 'available') return <PermissionGate {...props} />;
  if (status === 'checking') {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <AiFailureScreen
      failure={status}
      taskKind="page"
      header={header}
      manualAction={manualAction}
      onRetry={checkAgain}
    />
  );
}

function PermissionGate({ header, manualAction, children }: CameraGateProps): ReactElement {
  const { camera, systemSettings } = useServices();
  const { runTask } = useTask();
  const [status, setStatus] = useState(() => camera.getPermissionStatus());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setStatus(camera.getPermissionStatus()),
    );
    return () => subscription.remove();
  }, [camera]);

  if (status === 'granted') return children;
  const isDenied = status === 'denied';
  const requestPermission = (): void =>
    runTask(() => camera.requestPermission().then(setStatus), 'Could not ask for the camera.');
  const openSettings = (): void =>
    runTask(() => systemSettings.openAppSettings(), 'Could not open Settings.');

  const footer = (
    <>
      <Button
        label={isDenied ? 'Open Settings' : 'Continue'}
        onPress={isDenied ? openSettings : requestPermission}
      />
      <Button {...manualAction} variant="secondary" />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {isDenied ? (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="The camera is not allowed"
          message="Scanning needs the camera to photograph pages. You can allow it in your device’s Settings."
        />
      ) : (
        <EmptyState
          icon={Camera}
          title="Scan with the camera"
          message="The name at the top of a page stays on this device, and you see the rest before it is sent."
        />
      )}
    </Screen>
  );
}
