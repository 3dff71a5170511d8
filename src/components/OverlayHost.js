import { StyleSheet, View } from 'react-native';

import DialogHost from './overlay/DialogHost';
import ToastHost from './overlay/ToastHost';

/**
 * Draws the sheets, dialogs and toasts of `children` as ordinary views. A native
 * `Modal` has its own window, which would stay above the app lock's cover.
 */
const OverlayHost = ({ children }) => (
  <View style={styles.host}>
    <ToastHost>
      <DialogHost>{children}</DialogHost>
    </ToastHost>
  </View>
);

export default OverlayHost;

const styles = StyleSheet.create({
  host: { flex: 1 },
});
