import { useSelector } from 'react-redux';

import { selectStreamedText } from '../../../store/slices/assistantSlice';
import AnswerText from './AnswerText';
import PendingIndicator from './PendingIndicator';

/** The only component that re-renders for a delta. */
const StreamedText = () => {
  const text = useSelector(selectStreamedText);
  return text ? <AnswerText text={text} isPartial /> : <PendingIndicator />;
};

export default StreamedText;
