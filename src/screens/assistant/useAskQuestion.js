import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../services/ServicesContext';
import {
  questionAsked,
  selectIsAnswering,
  selectQuota,
} from '../../store/slices/assistantSlice';

/**
 * `askQuestion(question, requestId)` takes a `requestId` only for a retry. The
 * hourly limit does not block a retry, which may replay a stored answer.
 */
export const useAskQuestion = () => {
  const dispatch = useDispatch();
  const { createUuid } = useServices();
  const isMotionReduced = useReducedMotion();
  const isOffline = useIsOffline();
  const isAnswering = useSelector(selectIsAnswering);
  const quota = useSelector(selectQuota);
  const canRetry = !isOffline && !isAnswering;

  const askQuestion = (question, requestId = createUuid()) => {
    Keyboard.dismiss();
    dispatch(questionAsked({ question, requestId, isPaced: !isMotionReduced }));
  };

  return { askQuestion, canAsk: canRetry && !quota?.retryAt, canRetry };
};
