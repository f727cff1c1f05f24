import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type {
  Camera,
  CameraPermissionStatus,
  CameraViewProps,
  PageImageStore,
} from '@/services/imaging';

import { getSampleUri, saveSamplePage } from './samples';

/** Shows a sample page on a desk, and advances to the next sample after each capture. */
export function createSampleCamera(store: PageImageStore): Camera {
  let permissionStatus: CameraPermissionStatus = 'undetermined';
  let nextSampleIndex = 0;

  function captureNextSample(): Promise<string> {
    nextSampleIndex += 1;
    return saveSamplePage(store, nextSampleIndex - 1);
  }

  function SampleCameraView({ ref, isActive, style, onReady }: CameraViewProps): ReactElement {
    const [sampleIndex, setSampleIndex] = useState(nextSampleIndex);
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const fileName = await captureNextSample();
        setSampleIndex(nextSampleIndex);
        return fileName;
      },
    }));

    const notifyReady = useEffectEvent(() => onReady?.());
    useEffect(() => {
      if (isActive) notifyReady();
    }, [isActive]);

    const rotate = sampleIndex % 2 === 0 ? '-1.2deg' : '0.8deg';
    return (
      <View style={[styles.desk, style]}>
        <Image
          accessibilityLabel="Sample page"
          source={{ uri: getSampleUri(sampleIndex) }}
          resizeMode="contain"
          style={[styles.page, { transform: [{ rotate }] }]}
        />
      </View>
    );
  }

  return {
    getPermissionStatus: () => permissionStatus,
    async requestPermission() {
      permissionStatus = 'granted';
      return permissionStatus;
    },
    View: SampleCameraView,
  };
}

const styles = StyleSheet.create({
  desk: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#4a3c31',
  },
  page: { width: '86%', height: '86%', opacity: 0.94 },
});
