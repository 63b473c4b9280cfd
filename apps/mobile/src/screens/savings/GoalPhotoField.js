import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';

import { Button, Column, ErrorNote, Row } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners } from '../../styles';

/** Edits the form's `photo`. A picked photo stays in memory until the goal is saved. */
export function GoalPhotoField({ control }) {
  const { photoPicker, photos } = useServices();
  const { canAddGoalPhoto } = useEntitlements();
  const runWithPlus = usePlusGate('goals');
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const [status, setStatus] = useState('idle');

  async function pickPhoto() {
    setStatus('loading');
    try {
      const base64 = await photoPicker.pickPhoto();
      if (base64 !== null) onChange({ base64 });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  const label = photo ? 'Change photo' : 'Add a photo';

  return (
    <Column gap="sm">
      {photo && (
        <Image
          source={{
            uri: photo.base64
              ? `data:image/jpeg;base64,${photo.base64}`
              : photos.getImageUri(photo.photoUri),
          }}
          aria-label="Chosen photo"
          accessibilityIgnoresInvertColors
          style={styles.preview}
        />
      )}
      <Row align="stretch">
        <Button
          label={canAddGoalPhoto ? label : `${label} with Plus`}
          icon={canAddGoalPhoto ? 'image-outline' : 'lock-closed-outline'}
          variant="secondary"
          isLoading={status === 'loading'}
          onPress={canAddGoalPhoto ? pickPhoto : () => runWithPlus(pickPhoto)}
          style={styles.pickButton}
        />
        {photo && (
          <Button
            aria-label="Remove photo"
            icon="trash-outline"
            variant="secondary"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {status === 'failed' && (
        <ErrorNote>That photo could not be opened. Try another one.</ErrorNote>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { ...corners.card, width: '100%', aspectRatio: 2.2 },
  pickButton: { flex: 1 },
});
