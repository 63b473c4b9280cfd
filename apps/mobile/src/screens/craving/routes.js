import { CravingResetScreen } from './CravingResetScreen';

export const cravingRoutes = [
  { name: 'CravingReset', component: CravingResetScreen, options: { animation: 'fade' } },
];
