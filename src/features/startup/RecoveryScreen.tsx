import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NewerDatabaseError } from '@/database/openDatabase';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon={CircleArrowUp}
          tone="warning"
          title="Update the app to continue"
          message="Your gradebook was saved by a newer version. It is safe, and opens again once you update."
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Could not open your gradebook"
          message="Nothing has been deleted. Free some space or restart your device, then try again. If it never opens and you have a backup, reinstall the app and restore that."
        />
      )}
    </Screen>
  );
}
