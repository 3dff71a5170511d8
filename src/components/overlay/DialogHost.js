import { useMemo, useRef, useState } from 'react';

import { DialogContext } from '../../hooks/useConfirm';
import Dialog from './Dialog';
import Overlay from './Overlay';
import PortalHost from './PortalHost';

/**
 * Shows one dialog at a time: a new request cancels the open one. The portal
 * host is inside the context, so that a sheet's content can request a dialog.
 */
const DialogHost = ({ children }) => {
  const [options, setOptions] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef(null);

  const controls = useMemo(
    () => ({
      openDialog: nextOptions => {
        resolveRef.current?.(false);
        setOptions(nextOptions);
        setIsVisible(true);
        return new Promise(resolve => {
          resolveRef.current = resolve;
        });
      },
      closeDialog: isConfirmed => {
        setIsVisible(false);
        resolveRef.current(isConfirmed);
      },
    }),
    [],
  );

  return (
    <DialogContext value={controls}>
      <PortalHost>
        {children}
        <Overlay
          isVisible={isVisible}
          onClose={() => controls.closeDialog(false)}
        >
          {progress => (
            <Dialog
              options={options}
              progress={progress}
              onAnswer={controls.closeDialog}
            />
          )}
        </Overlay>
      </PortalHost>
    </DialogContext>
  );
};

export default DialogHost;
