import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useToast } from '../../hooks/useToast';
import { PendingLinkContext } from './PendingLinkProvider';

/** Opens the pending link once the app is unlocked. Mount it with the tabs. */
const LinkHandler = () => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const showToast = useToast();
  const isLocked = useIsLocked();
  const [link, setLink] = useContext(PendingLinkContext);

  // The tab navigator accepts actions only after the commit that mounts it.
  const [areTabsMounted, setAreTabsMounted] = useState(false);
  useEffect(() => setAreTabsMounted(true), []);

  useEffect(() => {
    if (!link || isLocked || !areTabsMounted) {
      return;
    }
    setLink(null);
    if (link.destination) {
      const { tab, ...route } = link.destination;
      // `initial: false` puts the tab's list below the item, for Back.
      navigation.navigate(tab, { ...route, initial: false, pop: true });
    } else {
      showToast({ message: t('invalidLink'), tone: 'error' });
    }
  }, [areTabsMounted, isLocked, link, navigation, setLink, showToast, t]);

  return null;
};

export default LinkHandler;
