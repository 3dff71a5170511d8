/** "raw milk" for "Raw milk". A name that starts with an acronym is unchanged. */
export const formatInlineName = ({ name }) =>
  name.replace(/^[A-Z](?![A-Z])/, initial => initial.toLowerCase());
