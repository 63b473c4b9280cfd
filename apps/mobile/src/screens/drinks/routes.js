import { ScannerScreen } from '../scanner/ScannerScreen';
import { CustomDrinkScreen } from './CustomDrinkScreen';
import { LogDrinkScreen } from './LogDrinkScreen';
import { OwnDrinksScreen } from './OwnDrinksScreen';

const SLIDE_UP = { animation: 'slide_from_bottom' };

export const drinkRoutes = [
  { name: 'LogDrink', component: LogDrinkScreen, options: SLIDE_UP },
  { name: 'Scanner', component: ScannerScreen, options: SLIDE_UP },
  { name: 'CustomDrink', component: CustomDrinkScreen },
  { name: 'OwnDrinks', component: OwnDrinksScreen },
];
