import { useEffect, type ReactElement } from 'react';

import type { CameraViewProps } from '@/services/imaging';
import type { Services } from '@/services/types';

type SimulatedFailure =
  'cameraDenied' | 'cameraStopped' | 'recognitionFailed' | 'redactionFailed' | 'notConfigured';

function isSimulated(failure: SimulatedFailure): boolean {
  return location.hash === `#${failure}`;
}

function rejectWithFailure(failure: SimulatedFailure): Promise<never> {
  return Promise.reject(new Error(`Simulated failure: ${failure}.`));
}

function StoppedCameraView({ onError }: CameraViewProps): null {
  useEffect(() => onError(new Error('Simulated failure: cameraStopped.')), [onError]);
  return null;
}

/** Makes a service fail while the URL fragment names a `SimulatedFailure`, such as `#cameraDenied`. */
export function addSimulatedFailures(services: Services): Services {
  const { aiClient, camera, imageProcessor, textRecognizer } = services;

  function CameraView(props: CameraViewProps): ReactElement {
    return isSimulated('cameraStopped') ? (
      <StoppedCameraView {...props} />
    ) : (
      <camera.View {...props} />
    );
  }

  return {
    ...services,
    aiClient: isSimulated('notConfigured') ? null : aiClient,
    camera: {
      ...camera,
      getPermissionStatus: () =>
        isSimulated('cameraDenied') ? 'denied' : camera.getPermissionStatus(),
      View: CameraView,
    },
    textRecognizer: {
      recognizeWords: (fileName) =>
        isSimulated('recognitionFailed')
          ? rejectWithFailure('recognitionFailed')
          : textRecognizer.recognizeWords(fileName),
    },
    imageProcessor: {
      ...imageProcessor,
      encodeJpeg: (image) =>
        isSimulated('redactionFailed')
          ? rejectWithFailure('redactionFailed')
          : imageProcessor.encodeJpeg(image),
    },
  };
}
