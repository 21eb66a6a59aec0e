import LegalScreen from '../../screens/account/LegalScreen';
import CodeScreen from '../../screens/signIn/CodeScreen';
import SignInScreen from '../../screens/signIn/SignInScreen';
import WelcomeScreen from '../../screens/signIn/WelcomeScreen';

export const VISITOR_ROUTES = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
  { name: 'Legal', component: LegalScreen },
];
