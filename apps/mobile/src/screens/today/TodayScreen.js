import { Screen } from '../../components/common';
import { useToday } from '../../context/TodayContext';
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
  const today = useToday();

  return (
    // The key resets the scroll position each day, so that a new card at the top is in view.
    <Screen key={today} isTab header={<TodayHeader />}>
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
