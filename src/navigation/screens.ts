import type { ComponentType } from 'react';

import { AssignmentDetailScreen } from '@/features/assignments/AssignmentDetailScreen';
import { AssignmentFormScreen } from '@/features/assignments/AssignmentFormScreen';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { RestoreScreen } from '@/features/backup/RestoreScreen';
import { ClassDetailScreen } from '@/features/classDetail/ClassDetailScreen';
import { ClassFormScreen } from '@/features/classes/ClassFormScreen';
import { BoundaryEditorScreen } from '@/features/classSettings/BoundaryEditorScreen';
import { CategoryFormScreen } from '@/features/classSettings/CategoryFormScreen';
import { ClassSettingsScreen } from '@/features/classSettings/ClassSettingsScreen';
import { NextTermScreen } from '@/features/classSettings/NextTermScreen';
import { DeleteAllScreen } from '@/features/deleteAll/DeleteAllScreen';
import { ExportScreen } from '@/features/export/ExportScreen';
import { SchoolSystemExportScreen } from '@/features/export/SchoolSystemExportScreen';
import { FeedbackDraftScreen } from '@/features/feedback/FeedbackDraftScreen';
import { ClassGridScreen } from '@/features/grid/ClassGridScreen';
import { OutstandingWorkScreen } from '@/features/insights/OutstandingWorkScreen';
import { MarkDetailScreen } from '@/features/markDetail/MarkDetailScreen';
import { MarkingQueueScreen } from '@/features/queue/MarkingQueueScreen';
import { ReadBackScreen } from '@/features/readBack/ReadBackScreen';
import { CommentDraftsScreen } from '@/features/reportComments/CommentDraftsScreen';
import { CommentEditorScreen } from '@/features/reportComments/CommentEditorScreen';
import { ReportCommentsScreen } from '@/features/reportComments/ReportCommentsScreen';
import { AddStudentsScreen } from '@/features/roster/AddStudentsScreen';
import { RosterOrderScreen } from '@/features/roster/RosterOrderScreen';
import { StudentFormScreen } from '@/features/roster/StudentFormScreen';
import { StudentLinkScreen } from '@/features/roster/StudentLinkScreen';
import { RubricBuilderScreen } from '@/features/rubrics/RubricBuilderScreen';
import { RubricEditorScreen } from '@/features/rubrics/RubricEditorScreen';
import { RubricListScreen } from '@/features/rubrics/RubricListScreen';
import { AiResultDetailScreen } from '@/features/scanning/AiResultDetailScreen';
import { BatchScanScreen } from '@/features/scanning/BatchScanScreen';
import { PageScanScreen } from '@/features/scanning/PageScanScreen';
import { StudentSearchScreen } from '@/features/search/StudentSearchScreen';
import { PrivacyScreen } from '@/features/security/PrivacyScreen';
import { SecuritySettingsScreen } from '@/features/security/SecuritySettingsScreen';
import { AiSettingsScreen } from '@/features/settings/AiSettingsScreen';
import { MarkingSettingsScreen } from '@/features/settings/MarkingSettingsScreen';
import { GradeBreakdownScreen } from '@/features/student/GradeBreakdownScreen';
import { StudentHistoryScreen } from '@/features/student/StudentHistoryScreen';

import type { FullScreenParams, PaneScreenParams, RootParams, ScreenProps } from './routes';

type ScreenComponents<Name extends keyof RootParams> = {
  [ScreenName in Name]: ComponentType<ScreenProps<ScreenName>>;
};

export const PANE_SCREENS: ScreenComponents<keyof PaneScreenParams> = {
  AddStudents: AddStudentsScreen,
  AiResultDetail: AiResultDetailScreen,
  AiSettings: AiSettingsScreen,
  AssignmentDetail: AssignmentDetailScreen,
  AssignmentForm: AssignmentFormScreen,
  Backup: BackupScreen,
  BoundaryEditor: BoundaryEditorScreen,
  CategoryForm: CategoryFormScreen,
  ClassDetail: ClassDetailScreen,
  ClassForm: ClassFormScreen,
  ClassGrid: ClassGridScreen,
  ClassSettings: ClassSettingsScreen,
  DeleteAll: DeleteAllScreen,
  Export: ExportScreen,
  FeedbackDraft: FeedbackDraftScreen,
  GradeBreakdown: GradeBreakdownScreen,
  MarkDetail: MarkDetailScreen,
  MarkingSettings: MarkingSettingsScreen,
  NextTerm: NextTermScreen,
  OutstandingWork: OutstandingWorkScreen,
  Privacy: PrivacyScreen,
  ReportCommentDrafts: CommentDraftsScreen,
  ReportCommentEditor: CommentEditorScreen,
  ReportComments: ReportCommentsScreen,
  Restore: RestoreScreen,
  RosterOrder: RosterOrderScreen,
  RubricBuilder: RubricBuilderScreen,
  RubricEditor: RubricEditorScreen,
  RubricList: RubricListScreen,
  SchoolSystemExport: SchoolSystemExportScreen,
  SecuritySettings: SecuritySettingsScreen,
  StudentForm: StudentFormScreen,
  StudentHistory: StudentHistoryScreen,
  StudentLink: StudentLinkScreen,
  StudentSearch: StudentSearchScreen,
};

export const FULL_SCREENS: ScreenComponents<keyof FullScreenParams> = {
  BatchScan: BatchScanScreen,
  MarkingQueue: MarkingQueueScreen,
  PageScan: PageScanScreen,
  ReadBack: ReadBackScreen,
};
