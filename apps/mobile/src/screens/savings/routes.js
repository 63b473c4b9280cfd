import { GoalEditorScreen } from './GoalEditorScreen';

export const savingsRoutes = [
  { name: 'GoalEditor', component: GoalEditorScreen, options: { animation: 'slide_from_bottom' } },
];
