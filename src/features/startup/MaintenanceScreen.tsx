import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';

export function MaintenanceScreen({
  title,
  progress,
}: {
  title: string;
  progress: number;
}): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Hourglass}
        title={title}
        message={`Keep the app open. ${Math.round(progress * 100)}% done.`}
        action={
          <View style={{ width: 240 }}>
            <ProgressBar ratio={progress} />
          </View>
        }
      />
    </Screen>
  );
}
