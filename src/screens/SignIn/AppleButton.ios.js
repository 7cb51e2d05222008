import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

/** @param {{ onPress: () => void }} props */
export const AppleButton = ({ onPress }) => (
  <AppleAuthenticationButton
    buttonType={AppleAuthenticationButtonType.SIGN_IN}
    buttonStyle={AppleAuthenticationButtonStyle.WHITE}
    cornerRadius={27}
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({ button: { width: '100%', height: 54 } });
