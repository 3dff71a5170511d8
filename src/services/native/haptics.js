import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics = {
  trigger: type => HapticFeedback.trigger(FEEDBACK_TYPES[type]),
};
