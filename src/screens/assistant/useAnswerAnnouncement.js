import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '../../hooks/useIsLocked';
import { MESSAGE_STATUS } from '../../store/slices/assistantSlice';
import { removeBoldMarkers } from './answer/answerMarkup';

/** Sends `answer` to the screen reader once, if it completes while the screen is visible. */
export const useAnswerAnnouncement = answer => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const announceText = useEffectEvent(text => {
    if (isFocused && !isLocked) {
      AccessibilityInfo.announceForAccessibility(
        `${removeBoldMarkers(text)} ${t('disclaimer')}`,
      );
    }
  });

  useEffect(() => {
    if (answer?.status === MESSAGE_STATUS.done) {
      announceText(answer.text);
    }
  }, [answer]);
};
