import { AdjustPlanScreen } from './AdjustPlanScreen';
import { CorrectSetUpScreen } from './CorrectSetUpScreen';
import { PlanScreen } from './PlanScreen';

export const planRoutes = [
  { name: 'Plan', component: PlanScreen },
  { name: 'AdjustPlan', component: AdjustPlanScreen },
  { name: 'CorrectSetUp', component: CorrectSetUpScreen },
];
