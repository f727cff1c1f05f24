import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '@/ui/Screen';

import { PaperImages, PaperImagesSection } from './PaperContent';
import { SplitScreen, useIsSplitLayout } from './SplitScreen';

interface PaperScreenProps {
  header: ReactNode;
  footer: ReactNode;
  fileNames: string[];
  children: ReactNode;
}

/** Displays a paper's images beside `children` on a landscape tablet, and otherwise below them. */
export function PaperScreen({ fileNames, children, ...frame }: PaperScreenProps): ReactElement {
  const isSplitLayout = useIsSplitLayout();
  if (!isSplitLayout) {
    return (
      <Screen {...frame}>
        {children}
        <PaperImagesSection fileNames={fileNames} />
      </Screen>
    );
  }
  const pageView = (
    <ScrollView>
      <PaperImages fileNames={fileNames} />
    </ScrollView>
  );
  return (
    <SplitScreen {...frame} pageView={pageView}>
      {children}
    </SplitScreen>
  );
}
