export const createFakePrivacyScreen = () => {
  let isAppSwitcherHidden = false;
  let shareSheetDismissCount = 0;
  return {
    setAppSwitcherHidden: isHidden => {
      isAppSwitcherHidden = isHidden;
    },
    dismissShareSheet: () => {
      shareSheetDismissCount += 1;
    },

    // Test controls
    isAppSwitcherHidden: () => isAppSwitcherHidden,
    getShareSheetDismissCount: () => shareSheetDismissCount,
  };
};
