import { getDrinkTitle } from '@dwindle/catalog';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { formatDrinkFacts } from '../../utils/drinkFacts';
import { CanIcon } from '../CanIcon';
import { AutoFocusHeading, AppText, Column, Row, TextLink } from '../common';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The top of a sheet about one drink. `children` are controls on the right. */
export function DrinkHeading({ drink, onCorrect, children }) {
  const formatters = useFormat();
  const title = getDrinkTitle(drink);
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'bodyStrong' : 'heading';

  return (
    <Row gap="md">
      <CanIcon drink={drink} height={56} />
      <Column fill>
        <AutoFocusHeading variant={titleVariant}>{title}</AutoFocusHeading>
        <Row wrap style={styles.facts}>
          <AppText variant="small" tone="muted">
            {formatDrinkFacts(drink, formatters)}
          </AppText>
          {onCorrect && (
            <TextLink label="Can says otherwise?" onPress={onCorrect} style={styles.link} />
          )}
        </Row>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: 0 },
  // Keeps the full touch target while taking the height of one line of text.
  link: { marginVertical: -spacing.md },
});
