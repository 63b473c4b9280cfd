import { getDrinkTitle } from '@dwindle/catalog';

import { SERVER_ONLY_DRINK } from '../standIns/catalog';
import { REQUEST_MODES } from '../standIns/requestSimulator';
import { PanelChoice, PanelSection, PanelText } from './controls';

export function CatalogSection({ devState }) {
  return (
    <PanelSection title="Catalog stand-in">
      <PanelChoice devState={devState} name="catalogMode" options={REQUEST_MODES} />
      <PanelText>
        Used when no server runs. It also knows “{getDrinkTitle(SERVER_ONLY_DRINK)}”, barcode{' '}
        {SERVER_ONLY_DRINK.barcode}.
      </PanelText>
    </PanelSection>
  );
}
