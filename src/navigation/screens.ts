import type { ComponentType } from 'react';

import { AssignmentDetailScreen } from '@/features/assignments/AssignmentDetailScreen';
import { ClassDetailScreen } from '@/features/classDetail/ClassDetailScreen';
import { ClassFormScreen } from '@/features/classes/ClassFormScreen';

import type { FullScreenParams, PaneScreenParams, RootParams, ScreenProps } from './routes';

type ScreenComponents<Name extends keyof RootParams> = {
  [ScreenName in Name]?: ComponentType<ScreenProps<ScreenName>>;
};

export const PANE_SCREENS: ScreenComponents<keyof PaneScreenParams> = {
  AssignmentDetail: AssignmentDetailScreen,
  ClassDetail: ClassDetailScreen,
  ClassForm: ClassFormScreen,
};

export const FULL_SCREENS: ScreenComponents<keyof FullScreenParams> = {};
