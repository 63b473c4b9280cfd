import { Screen } from '../../components/common';
import { BudgetCard } from './BudgetCard';
import { CaffeineCard } from './CaffeineCard';
import { FavoriteChips } from './FavoriteChips';
import { TodayNotice } from './notices/TodayNotice';
import { TodayActions } from './TodayActions';
import { TodayHeader } from './TodayHeader';
import { TodayLogs } from './TodayLogs';

export function TodayScreen() {
  return (
    <Screen isTab header={<TodayHeader />}>
      <TodayNotice isAboveBudget />
      <BudgetCard />
      <CaffeineCard />
      <FavoriteChips />
      <TodayActions />
      <TodayNotice />
      <TodayLogs />
    </Screen>
  );
}
