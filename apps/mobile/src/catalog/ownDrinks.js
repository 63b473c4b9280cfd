import memoizeOne from 'memoize-one';

const sortByLatestLog = memoizeOne((drinks, drinkLogs) => {
  const latestLogTimes = new Map();
  for (const { drinkId, at } of drinkLogs) {
    if (at > (latestLogTimes.get(drinkId) ?? '')) latestLogTimes.set(drinkId, at);
  }

  const visibleDrinks = drinks.filter(drink => !drink.removed);
  const recentDrinks = visibleDrinks
    .filter(drink => latestLogTimes.has(drink.id))
    .sort((first, second) =>
      latestLogTimes.get(first.id) < latestLogTimes.get(second.id) ? 1 : -1
    );
  // A catalog drink that was only starred and unstarred is stored, but is not one of the user's.
  const unloggedDrinks = visibleDrinks.filter(
    drink => !latestLogTimes.has(drink.id) && (drink.favorite || drink.caffeineBasis === 'own')
  );
  return [...recentDrinks, ...unloggedDrinks.reverse()];
});

/** Lists the drinks that the user logged, starred or entered, most recently logged first. */
export function listOwnDrinks({ drinks, drinkLogs }) {
  return sortByLatestLog(drinks, drinkLogs);
}
