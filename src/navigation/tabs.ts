import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Library from 'lucide-react-native/icons/library';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';

import { ClassListScreen } from '@/features/classes/ClassListScreen';
import { InsightsListScreen } from '@/features/insights/InsightsListScreen';
import { MarkListScreen } from '@/features/markList/MarkListScreen';
import { SettingsListScreen } from '@/features/settings/SettingsListScreen';

import type { TabParams } from './routes';

export interface TabDefinition {
  label: string;
  icon: LucideIcon;
  ListScreen: ComponentType;
  /** The right pane's text on a tablet while nothing is selected. */
  noSelection: { title: string; message: string };
}

export const TABS: Record<keyof TabParams, TabDefinition> = {
  ClassesTab: {
    label: 'Classes',
    icon: Library,
    ListScreen: ClassListScreen,
    noSelection: {
      title: 'No class open',
      message: 'Choose or add a class to see its roster and assignments here.',
    },
  },
  MarkTab: {
    label: 'Mark',
    icon: PenLine,
    ListScreen: MarkListScreen,
    noSelection: { title: 'Choose an assignment', message: 'Its marks appear here.' },
  },
  InsightsTab: {
    label: 'Insights',
    icon: ChartNoAxesColumn,
    ListScreen: InsightsListScreen,
    noSelection: { title: 'Choose a student', message: 'Their grades and history open here.' },
  },
  SettingsTab: {
    label: 'Settings',
    icon: Settings,
    ListScreen: SettingsListScreen,
    noSelection: { title: 'Choose a setting', message: 'Its options open here.' },
  },
};
