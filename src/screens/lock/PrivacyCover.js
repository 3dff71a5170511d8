import { StyleSheet } from 'react-native';
import HeaderGradient from '../../components/HeaderGradient';
import Logo from '../../components/Logo';

/** What the app switcher shows instead of the content. */
const PrivacyCover = () => (
  <HeaderGradient
    testID="privacy-cover"
    style={[StyleSheet.absoluteFill, styles.cover]}
  >
    <Logo size={120} />
  </HeaderGradient>
);

export default PrivacyCover;

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
