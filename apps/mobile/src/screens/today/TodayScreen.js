import { Screen } from '../../components/common';
import { useSizeClass } from '../../hooks/useSizeClass';
import { BudgetCard } from './BudgetCard';
import { CaffeineCard } from './CaffeineCard';
import { FavoriteChips } from './FavoriteChips';
import { TodayNotice } from './notices/TodayNotice';
import { TodayActions } from './TodayActions';
import { TodayHeader } from './TodayHeader';
import { TodayLogs } from './TodayLogs';

/** In a short window the caffeine card follows the buttons, to keep those in view. */
export function TodayScreen() {
  const { isShort } = useSizeClass();

  return (
    <Screen isTab header={<TodayHeader />}>
      <TodayNotice isAboveBudget />
      <BudgetCard />
      {!isShort && <CaffeineCard />}
      <FavoriteChips />
      <TodayActions />
      {isShort && <CaffeineCard />}
      <TodayNotice />
      <TodayLogs />
    </Screen>
  );
}
