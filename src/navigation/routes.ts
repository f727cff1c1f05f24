import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, use } from 'react';

import type { Rubric } from '@/domain/entities/rubric';
import type { SchoolSystem } from '@/domain/export/listExportWarnings';
import type { BoundarySystem } from '@/domain/grading/gradingSystems';

export type ClassSegment = 'roster' | 'assignments' | 'categories';

/** Screens that open inside the current tab: in the right pane on a tablet. */
export type PaneScreenParams = {
  ClassDetail: { classId: string; segment?: ClassSegment };
  ClassForm: { classId?: string };
  ClassSettings: { classId: string };
  BoundaryEditor: { classId: string; system: BoundarySystem };
  CategoryForm: { classId: string; categoryId?: string };
  NextTerm: { classId: string };

  AddStudents: { classId: string };
  StudentForm: { studentId: string };
  StudentLink: { studentId: string };
  RosterOrder: { classId: string };
  StudentSearch: undefined;
  StudentHistory: { studentId: string };
  /** Starts with only the marks of `categoryId` listed, if given. */
  GradeBreakdown: { studentId: string; categoryId?: string };

  AssignmentDetail: { assignmentId: string };
  AssignmentForm: { classId: string; assignmentId?: string };
  MarkDetail: { assignmentId: string; studentId: string };
  ClassGrid: { classId: string };

  RubricList: undefined;
  /** Edits `assignmentId`'s own copy, or the reusable `rubricId`, or else creates a rubric. */
  RubricEditor: { rubricId?: string; assignmentId?: string; draft?: Rubric };
  RubricBuilder: { assignmentId?: string };

  OutstandingWork: { classId?: string };
  /** Exports and printouts of a class, or of `assignmentId` alone. */
  Export: { classId: string; assignmentId?: string };
  SchoolSystemExport: { system: SchoolSystem; classId: string; assignmentId?: string };
  ReportComments: { classId: string };
  /**
   * With `isDraftEdit`, it stays on one student and returns to the AI drafts. `draftText` is an AI
   * draft, which is stored only on approval.
   */
  ReportCommentEditor: {
    classId: string;
    studentId: string;
    isDraftEdit?: boolean;
    draftText?: string;
  };
  ReportCommentDrafts: { classId: string };
  FeedbackDraft: { assignmentId: string; studentId: string };
  AiResultDetail: { aiResultId: string };

  MarkingSettings: undefined;
  AiSettings: undefined;
  SecuritySettings: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  DeleteAll: undefined;
};

/** Screens that cover the tabs on every device. */
export type FullScreenParams = {
  MarkingQueue: { assignmentId: string };
  /** Reads back `assignmentId`, or else the overall grades. */
  ReadBack: { classId: string; assignmentId?: string };
  PageScan: { assignmentId: string; studentId: string };
  BatchScan: { assignmentId: string };
};

export type TabStackParams = PaneScreenParams & { List: undefined };

export type TabParams = Record<
  'ClassesTab' | 'MarkTab' | 'InsightsTab' | 'SettingsTab',
  NavigatorScreenParams<TabStackParams> | undefined
>;

export type RootParams = PaneScreenParams &
  FullScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export interface ScreenProps<Name extends keyof RootParams> {
  route: RouteProp<RootParams, Name>;
}

export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}

export type PaneRoute = {
  [Name in keyof PaneScreenParams]: undefined extends PaneScreenParams[Name]
    ? { name: Name; params?: undefined }
    : { name: Name; params: PaneScreenParams[Name] };
}[keyof PaneScreenParams];

/** What a tab's list is narrowed to. */
export interface ListFilter {
  classId?: string;
  assignmentId?: string;
}

export interface DetailPane {
  /** The first screen of the right pane; always `undefined` on a phone. */
  selectedRoute: PaneRoute | undefined;
  /** Pushes `route` on a phone, and replaces the right pane's screens with it on a tablet. */
  openDetail: (route: PaneRoute) => void;
  /** Held outside the list, which remounts when a rotation changes the number of panes. */
  listFilter: ListFilter;
  setListFilter: (filter: ListFilter) => void;
}

export const DetailPaneContext = createContext<DetailPane | null>(null);

/** A tab's list opens pane screens through this, because on a tablet it is outside their stack. */
export function useDetailPane(): DetailPane {
  const detailPane = use(DetailPaneContext);
  if (detailPane === null) throw new Error('useDetailPane requires a TabStack ancestor.');
  return detailPane;
}
