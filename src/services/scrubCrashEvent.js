/** Event fields that can hold requests, typed text or a thrown object's content. */
const REMOVED_FIELDS = ['breadcrumbs', 'extra', 'request', 'user'];

const SECRET_PATTERNS = [
  /Bearer\s+\S+/gi,
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g, // JSON Web Token
  /[^\s"'<>/@]+(@|%40)[^\s"'<>/@]+\.[a-z]{2,}/gi, // email address
];

const redactText = text =>
  SECRET_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );

/** Returns the Sentry `event` without tokens, email addresses and message text. */
export const scrubCrashEvent = ({ sdkProcessingMetadata, ...event }) => {
  const fields = Object.entries(event).filter(
    ([name]) => !REMOVED_FIELDS.includes(name),
  );
  const redactedEvent = JSON.parse(
    JSON.stringify(Object.fromEntries(fields)),
    (_, value) => (typeof value === 'string' ? redactText(value) : value),
  );
  // Sentry strips its processing metadata, which is not serialisable, before sending.
  return { ...redactedEvent, sdkProcessingMetadata };
};
