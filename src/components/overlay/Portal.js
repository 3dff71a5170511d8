import { createContext, useContext, useId, useLayoutEffect } from 'react';

export const PortalContext = createContext(null);

/** Renders `children` in the nearest `PortalHost`, with that host's React context. */
const Portal = ({ isModal, children }) => {
  const dispatch = useContext(PortalContext);
  const id = useId();

  useLayoutEffect(() => {
    dispatch({ id, layer: { isModal, children } });
  }, [children, dispatch, id, isModal]);

  useLayoutEffect(() => () => dispatch({ id, layer: null }), [dispatch, id]);

  return null;
};

export default Portal;
