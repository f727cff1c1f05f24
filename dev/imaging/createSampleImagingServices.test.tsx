import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';

import { analyzePage } from '@/domain/scanning/analyzePage';
import { getHeaderText } from '@/domain/scanning/pageHeader';

import { createSampleImagingServices } from './createSampleImagingServices';
import { saveSamplePage } from './samples';

test('the camera captures the samples in order', async () => {
  const services = createSampleImagingServices();
  const cameraRef = createRef();
  render(<services.camera.View ref={cameraRef} isActive onError={jest.fn()} />);

  const firstFileName = await act(() => cameraRef.current.capturePhoto());
  const secondFileName = await act(() => cameraRef.current.capturePhoto());

  expect(getHeaderText(await analyzePage(services, firstFileName), 0.15)).toBe(
    'Name: Amara Okafor',
  );
  expect(getHeaderText(await analyzePage(services, secondFileName), 0.15)).toBe('Name: Ben Carter');
});

test('word boxes follow the rotation of the page', async () => {
  const services = createSampleImagingServices();
  const original = await analyzePage(services, await saveSamplePage(services.pageImageStore, 0));

  const rotated = await analyzePage(services, original.fileName, 1);

  const { x, y, height } = original.words[0].region;
  expect(rotated.words[0].region.x).toBeCloseTo(1 - y - height);
  expect(rotated.words[0].region.y).toBeCloseTo(x);
});
