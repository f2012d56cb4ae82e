import { CreateAccountScreen } from './CreateAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, groups: ['signedOut'] },
  { name: 'CreateAccount', component: CreateAccountScreen, groups: ['signedOut'] },
  { name: 'SignIn', component: SignInScreen, groups: ['signedOut'] },
  { name: 'ResetPassword', component: ResetPasswordScreen, groups: ['signedOut'] },
];
