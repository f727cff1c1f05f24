import type { ReactElement } from 'react';

import { LargeHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function InsightsListScreen(): ReactElement {
  return <Screen header={<LargeHeader title="Insights" />} />;
}
