import { useState } from 'react';
import { Image } from 'react-native';

import { useServices } from '../../context/ServicesContext';

/** Shows the photo of `goal`, or `fallback` if it has none or the file fails to load. */
export function GoalPhoto({ goal, fallback = null, style }) {
  const { photos } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState(null);

  if (goal.photoUri === null || goal.photoUri === failedPhotoUri) return fallback;

  return (
    <Image
      source={{ uri: photos.getImageUri(goal.photoUri) }}
      aria-label={`Photo of ${goal.name}`}
      accessibilityIgnoresInvertColors
      onError={() => setFailedPhotoUri(goal.photoUri)}
      style={style}
    />
  );
}
