export const createFakeShare = files => {
  const sharedFiles = [];
  let outcome = 'shared';
  return {
    shareFile: async file => {
      if (!(await files.exists(file.path))) {
        throw new Error(`shareFile: path "${file.path}" does not exist`);
      }
      if (outcome === 'failed') {
        throw new Error('shareFile: the share sheet failed to open');
      }
      sharedFiles.push(file);
      return outcome === 'shared';
    },

    // Test controls
    getSharedFiles: () => sharedFiles,
    /** @param {'shared' | 'dismissed' | 'failed'} nextOutcome */
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
  };
};
