import ChipRow from '../../../components/ChipRow';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import SuggestionChips from '../SuggestionChips';
import { classifySuggestions } from '../suggestions';
import { useAskQuestion } from '../useAskQuestion';

/**
 * Follow-up questions sit above the input, because the end of an answer with a
 * chart is usually out of view. They yield their row to the keyboard or a notice.
 */
const FollowUps = ({ answer }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { canAsk } = useAskQuestion();
  const { followUps } = classifySuggestions(answer);
  return followUps.length > 0 && canAsk && !isKeyboardVisible ? (
    <ChipRow>
      <SuggestionChips questions={followUps} />
    </ChipRow>
  ) : null;
};

export default FollowUps;
