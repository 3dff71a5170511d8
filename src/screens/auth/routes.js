import ForgotPasswordScreen from './ForgotPasswordScreen';
import SetPasswordScreen from './SetPasswordScreen';
import SignInScreen from './SignInScreen';

export const routes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'SetPassword', component: SetPasswordScreen },
];
