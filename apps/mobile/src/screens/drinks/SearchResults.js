import { Button, EmptyState, Note } from '../../components/common';
import { DrinkSection } from './DrinkSection';

const NOTICE_BY_SERVER_STATUS = {
  pending: { icon: 'cloud-outline', text: 'Looking online for more…' },
  offline: {
    icon: 'cloud-offline-outline',
    text: 'You’re offline, so only drinks on this phone were searched.',
  },
  error: {
    icon: 'cloud-offline-outline',
    text: 'The online catalog didn’t answer, so only drinks on this phone were searched.',
  },
};

/** Server results and notices come last, so their arrival moves no row. */
export function SearchResults({ query, results, onSelect, onAddDrink }) {
  const { ownDrinks, catalogDrinks, serverDrinks, isApproximate, serverStatus } = results;
  const localCount = ownDrinks.length + catalogDrinks.length;
  const isEmpty = localCount + serverDrinks.length === 0;
  const notice = NOTICE_BY_SERVER_STATUS[serverStatus];

  return (
    <>
      <DrinkSection title="Your drinks" drinks={ownDrinks} onSelect={onSelect} />
      <DrinkSection
        title={isApproximate ? 'Closest matches' : 'Catalog'}
        drinks={catalogDrinks}
        rowOffset={ownDrinks.length}
        onSelect={onSelect}
      />
      <DrinkSection
        title="Found online"
        drinks={serverDrinks}
        rowOffset={localCount}
        onSelect={onSelect}
      />
      {isEmpty && serverStatus !== 'pending' && (
        <EmptyState
          icon="search"
          title={`No match for “${query}”`}
          message="Copy the size and caffeine from the can once, and it’s here next time."
        >
          <Button label="Add this drink" icon="add" onPress={onAddDrink} />
        </EmptyState>
      )}
      {notice && <Note icon={notice.icon}>{notice.text}</Note>}
    </>
  );
}
