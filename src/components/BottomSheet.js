import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import Overlay from './overlay/Overlay';
import SheetPanel from './overlay/SheetPanel';

/** A sheet with a `title`, scrolling `children` and an optional fixed `footer`. */
const BottomSheet = ({ isVisible, onClose, ...panelProps }) => {
  const navigation = useContext(NavigationContext);

  // A link or a notification can navigate away while the sheet is open.
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      {progress => (
        <NavigationContext value={navigation}>
          <SheetPanel progress={progress} onClose={onClose} {...panelProps} />
        </NavigationContext>
      )}
    </Overlay>
  );
};

export default BottomSheet;
