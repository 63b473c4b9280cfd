import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';

export const Divider = memo(function Divider() {
  return <View style={useStyles().divider} />;
});

const useStyles = createStylesHook(colors => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
