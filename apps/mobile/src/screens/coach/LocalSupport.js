import { useNavigation } from '@react-navigation/native';

import { Button, Column, Note, SectionHeader } from '../../components/common';
import { TipCard } from '../../components/tips/TipCard';

/** The support that needs neither the server nor a subscription. */
export function LocalSupport() {
  const navigation = useNavigation();
  return (
    <Column gap="md">
      <SectionHeader title="For right now" />
      <TipCard />
      <Button
        label="Start a craving reset"
        icon="leaf-outline"
        variant="inverse"
        onPress={() => navigation.navigate('CravingReset')}
      />
      <Note icon="medkit-outline">
        Chest pain, a racing heart or thoughts of self-harm? Call your local emergency number.
      </Note>
    </Column>
  );
}
