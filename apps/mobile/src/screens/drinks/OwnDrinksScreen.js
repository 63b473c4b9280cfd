import { FlatList, StyleSheet } from 'react-native';

import { listOwnDrinks } from '../../catalog/ownDrinks';
import {
  Button,
  EmptyState,
  ListCard,
  Note,
  Screen,
  screenContentStyle,
  ScreenHeader,
} from '../../components/common';
import { useStoreState } from '../../context/StoreContext';
import { spacing } from '../../styles';
import { DrinkRow } from './DrinkRow';

export function OwnDrinksScreen({ navigation }) {
  const drinks = useStoreState(state => listOwnDrinks(state.records));

  function openForm(drinkToCorrect) {
    navigation.navigate('CustomDrink', { mode: 'manage', drinkToCorrect });
  }

  function renderDrink({ item }) {
    return (
      <ListCard>
        <DrinkRow drink={item} onSelect={openForm} />
      </ListCard>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Your drinks" onBack={navigation.goBack} />}
      footer={<Button icon="add" label="Add a drink" onPress={openForm} />}
    >
      <FlatList
        data={drinks}
        renderItem={renderDrink}
        ListHeaderComponent={
          drinks.length > 0 ? (
            <Note>Tap a drink to edit or remove it. Past logs keep their figures.</Note>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="star-outline"
            title="No drinks yet"
            message="Drinks that you log, star or add are kept here."
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: spacing.md },
});
