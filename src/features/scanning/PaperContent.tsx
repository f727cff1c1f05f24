import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { readJpegSize } from '@/domain/scanning/jpegSegments';
import { useServices } from '@/services/ServicesContext';
import { Card, Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, useColors } from '@/ui/theme';

import { PageImage } from './PageImages';

const DEFAULT_ASPECT_RATIO = 3 / 4;

export function TranscriptSection({ transcript }: { transcript: string }): ReactElement {
  return (
    <Section title="Transcript">
      <Card>
        <Text selectable color={transcript ? 'textPrimary' : 'textSecondary'}>
          {transcript || 'No writing was found.'}
        </Text>
      </Card>
    </Section>
  );
}

export function PaperImagesSection({ fileNames }: { fileNames: string[] }): ReactElement {
  return (
    <Section title={fileNames.length > 1 ? 'Pages' : 'Page'}>
      <PaperImages fileNames={fileNames} />
    </Section>
  );
}

export function PaperImages({ fileNames }: { fileNames: string[] }): ReactElement {
  if (fileNames.length === 0) return <MissingImageNotice />;
  return (
    <Column gap="md">
      {fileNames.map((fileName, index) => (
        <WholePage key={fileName} fileName={fileName} label={`Photo of page ${index + 1}`} />
      ))}
    </Column>
  );
}

function MissingImageNotice(): ReactElement {
  return (
    <Notice
      icon={ImageOff}
      title="The photo is not on this device"
      message="Backups keep the transcript and scores, but not the photos."
    />
  );
}

function WholePage({ fileName, label }: { fileName: string; label: string }): ReactElement {
  const { pageImageStore } = useServices();
  const backgroundColor = useColors().surfaceMuted;
  const [image, setImage] = useState<{ aspectRatio: number } | 'missing'>();

  useEffect(() => {
    pageImageStore
      .readImage(fileName)
      .then(readJpegSize)
      .then(
        ({ width, height }) => setImage({ aspectRatio: width / height }),
        () => setImage('missing'),
      );
  }, [pageImageStore, fileName]);

  if (image === 'missing') return <MissingImageNotice />;
  const aspectRatio = image?.aspectRatio ?? DEFAULT_ASPECT_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ aspectRatio, backgroundColor, overflow: 'hidden', borderRadius: RADII.card }}
    >
      {image && <PageImage fileName={fileName} />}
    </View>
  );
}
