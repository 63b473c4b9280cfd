import { Image } from 'react-native';

import iconSource from '../../assets/logo.png';

export function AppLogo({ size }) {
  return <Image source={iconSource} alt="Dwindle" style={{ width: size, height: size }} />;
}
