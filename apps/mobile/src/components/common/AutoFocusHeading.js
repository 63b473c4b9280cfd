import { useEffect, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { durationsMs } from '../../styles';
import { AppText } from './AppText';

/**
 * The heading of a sheet or a step, which takes the screen reader's focus once it has animated in.
 * The system moves that focus only for native screens.
 */
export function AutoFocusHeading(textProps) {
  const { screenReader } = useServices();
  const headingRef = useRef(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (headingRef.current) screenReader.focusView(headingRef.current);
    }, durationsMs.slow);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return <AppText ref={headingRef} variant="title" role="heading" {...textProps} />;
}
