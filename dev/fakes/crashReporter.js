export const createFakeCrashReporter = () => {
  const errors = [];
  const events = [];
  return {
    captureError: error => {
      errors.push(error);
    },
    captureEvent: (name, data) => {
      events.push({ name, data });
    },

    // Test controls
    getErrors: () => errors,
    getEvents: () => events,
  };
};
