export const createFakeAppSwitcher = () => {
  let isContentHidden = false;
  return {
    setContentHidden: isHidden => {
      isContentHidden = isHidden;
    },

    // Test controls
    isContentHidden: () => isContentHidden,
  };
};
