import { zAskRequest } from '../../../api/generated/schemas';

export const MAX_QUESTION_LENGTH = zAskRequest.shape.question.maxLength;
