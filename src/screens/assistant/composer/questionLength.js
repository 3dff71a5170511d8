import { zAskRequest } from '../../../api/generated/schemas';

export const MAX_QUESTION_LENGTH = zAskRequest.shape.question.maxLength;

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export const countCharacters = text => Array.from(text).length;
