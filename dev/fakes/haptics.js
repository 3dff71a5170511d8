export const createFakeHaptics = () => {
  const triggeredTypes = [];
  return {
    trigger: type => {
      triggeredTypes.push(type);
    },

    // Test controls
    getTriggeredTypes: () => triggeredTypes,
  };
};
