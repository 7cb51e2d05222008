import { Button } from '../../components/Button';

/**
 * Only an iPhone has Apple's own button.
 * @type {typeof import('./AppleButton.ios').AppleButton}
 */
export const AppleButton = ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} />;
