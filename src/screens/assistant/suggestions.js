/**
 * An answer with sources offers follow-up questions. One without is a clarifying
 * question or help, and its suggestions are the options for the reply.
 */
export const classifySuggestions = ({ suggestions = [], sources = [] } = {}) =>
  sources.length > 0
    ? { followUps: suggestions, options: [] }
    : { followUps: [], options: suggestions };
