import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FailureScreen } from '@/components/ai/FailureScreen';
import { useTask } from '@/components/useTask';
import type { CameraHandle } from '@/services/imaging';
import { useServices } from '@/services/ServicesContext';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CameraGate } from './CameraGate';
import type { StepAction } from './stepParts';

interface CaptureStepProps {
  header: ReactNode;
  hint: string;
  manualAction: StepAction;
  isShutterDisabled?: boolean;
  /** Displayed between the viewfinder and the shutter. */
  thumbnails?: ReactNode;
  /** Displayed beside the shutter. */
  trailingControl?: ReactNode;
  onCapture: (imageFileName: string) => Promise<unknown>;
}

export function CaptureStep(props: CaptureStepProps): ReactElement {
  return (
    <CameraGate header={props.header} manualAction={props.manualAction}>
      <Viewfinder {...props} />
    </CameraGate>
  );
}

function Viewfinder(props: CaptureStepProps): ReactElement {
  const { header, hint, manualAction, isShutterDisabled, thumbnails, trailingControl } = props;
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
  const { runTask, isRunning } = useTask();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  async function capturePage(): Promise<void> {
    haptics.playFeedback('key');
    const imageFileName = await cameraRef.current?.capturePhoto();
    if (imageFileName !== undefined) await props.onCapture(imageFileName);
  }

  if (status === 'failed') {
    return (
      <FailureScreen
        header={header}
        icon={CameraOff}
        tone="warning"
        title="The camera stopped"
        message="Another app may be using it. Pages that you have scanned are kept."
        manualAction={manualAction}
        onRetry={() => setStatus('starting')}
      />
    );
  }

  const footer = (
    <Row gap="md">
      <Column isFlexible />
      <Touchable
        aria-label="Take photo"
        disabled={status !== 'ready' || isRunning || isShutterDisabled}
        onPress={() => runTask(capturePage, 'Could not take the photo.')}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <Column isFlexible align="flex-end">
        {trailingControl}
      </Column>
    </Row>
  );
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <Column isFlexible gap="md" style={styles.content}>
        <View style={styles.viewfinder}>
          <camera.View
            ref={cameraRef}
            isActive={isFocused}
            style={styles.camera}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
          <View style={styles.hint}>
            <Text variant="label" color="onBrand" align="center" maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          </View>
        </View>
        {thumbnails}
      </Column>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg },
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: RADII.sheet, backgroundColor: 'black' },
  camera: { flex: 1 },
  hint: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.button,
    pointerEvents: 'none',
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
  shutter: {
    width: 72,
    height: 72,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.accent,
  },
  shutterCenter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
