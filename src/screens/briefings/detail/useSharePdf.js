import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ERROR_KIND } from '../../../api/ApiError';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';
import { prepareBriefingPdf } from '../../../store/briefingPdf';

/** Returns a function that tells, at any later time, if the user sees the screen. */
const useVisibilityCheck = () => {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isUncoveredRef = useRef(false);
  useEffect(() => {
    isUncoveredRef.current = isFocused && !isLocked;
    return () => {
      isUncoveredRef.current = false;
    };
  }, [isFocused, isLocked]);
  return () => isUncoveredRef.current && appState.getState() !== 'background';
};

/** `progress` is null while idle, and from 0 to 1 while the PDF is prepared. */
export const useSharePdf = briefing => {
  const { t } = useTranslation('briefings');
  const { share, crashReporter } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isScreenVisible = useVisibilityCheck();
  const [progress, setProgress] = useState(null);

  const handleError = error => {
    const { kind = ERROR_KIND.unknown } = error;
    if (kind === ERROR_KIND.unknown) {
      crashReporter.captureError(error);
    }
    if (isScreenVisible()) {
      showToast({
        tone: 'error',
        message:
          kind === ERROR_KIND.network
            ? t('share.interrupted')
            : getErrorMessage(error),
      });
    }
  };

  const downloadAndShare = async () => {
    const week = { isoYear: briefing.isoYear, isoWeek: briefing.isoWeek };
    setProgress(0);
    const path = await dispatch(
      prepareBriefingPdf({
        briefing,
        fileName: t('share.fileName', week),
        // A native progress event can arrive after the download has settled.
        onProgress: fraction =>
          setProgress(current => (current === null ? null : fraction)),
      }),
    ).finally(() => setProgress(null));

    if (!path) {
      showToast({ tone: 'warning', message: t('share.notDownloaded') });
    } else if (isScreenVisible()) {
      await share.shareFile({
        path,
        mimeType: 'application/pdf',
        title: t('share.title', week),
      });
    }
  };

  const sharePdf = () => {
    if (progress === null) {
      downloadAndShare().catch(handleError);
    }
  };

  return { progress, sharePdf };
};
