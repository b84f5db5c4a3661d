import ChangePasswordScreen from '../../screens/auth/ChangePasswordScreen.js';

export default [{ name: 'ChangePassword', component: ChangePasswordScreen }];
