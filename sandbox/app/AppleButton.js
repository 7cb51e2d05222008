import { Button } from '../../src/components/Button';

/** @type {typeof import('../../src/screens/SignIn/AppleButton').AppleButton} */
export const AppleButton = ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} />;
