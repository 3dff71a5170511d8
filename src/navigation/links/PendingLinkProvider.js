import { createContext, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { getNotificationDestination, parseLink } from './destinations';

/** `[link, setLink]`, where `link` is `{destination}` or null. */
export const PendingLinkContext = createContext(null);

/** Holds the latest deep link or notification tap until `LinkHandler` opens it. */
const PendingLinkProvider = ({ children }) => {
  const { crashReporter, linking, push } = useServices();
  const linkState = useState(null);
  const [, setLink] = linkState;

  useEffect(() => {
    const handleUrl = url => url && setLink({ destination: parseLink(url) });
    linking.getInitialUrl().then(handleUrl, crashReporter.captureError);
    return linking.subscribe(handleUrl);
  }, [crashReporter, linking, setLink]);

  useEffect(
    () =>
      push.onOpen(notification =>
        setLink({ destination: getNotificationDestination(notification) }),
      ),
    [push, setLink],
  );

  return <PendingLinkContext value={linkState}>{children}</PendingLinkContext>;
};

export default PendingLinkProvider;
