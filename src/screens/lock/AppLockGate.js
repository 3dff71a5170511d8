import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import OverlayHost from '../../components/OverlayHost';
import { IsLockedContext } from '../../hooks/useIsLocked';
import { useServices } from '../../services/ServicesContext';
import LockScreen from './LockScreen';
import PrivacyCover from './PrivacyCover';
import { useAppLock } from './useAppLock';

/** Hides `children` while locked. They stay mounted, so their state survives. */
const AppLockGate = ({ children }) => {
  const { privacyScreen } = useServices();
  const { isActive, isLocked, isCovered, outcome, requestUnlock } =
    useAppLock();

  useEffect(() => {
    privacyScreen.setAppSwitcherHidden(isActive);
  }, [isActive, privacyScreen]);

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.container, isLocked && styles.hidden]}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            <LockScreen outcome={outcome} onUnlock={requestUnlock} />
          </OverlayHost>
        </View>
      )}
      {isCovered && !isLocked && <PrivacyCover />}
    </View>
  );
};

export default AppLockGate;

const styles = StyleSheet.create({
  container: { flex: 1 },
  // `display: 'none'` would discard native state such as scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
