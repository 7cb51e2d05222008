import Slider from '@react-native-community/slider';
import { Platform } from 'react-native';
import { colors, space } from '../../components/theme';

/**
 * It draws only its thumb; the track behind it shows which frames are forecast.
 * @param {{ label: string, index: number, spoken: string[], onChange: (index: number) => void }} props
 *   `spoken` has the words for each frame.
 */
export const Scrubber = ({ label, index, spoken, onChange }) => (
  <Slider
    accessibilityLabel={label}
    accessibilityValue={{ text: spoken[index] }}
    // Android reads each of these as a whole number, and crashes on a time.
    {...(Platform.OS === 'ios' && { accessibilityUnits: 'frames', accessibilityIncrements: spoken })}
    value={index}
    minimumValue={0}
    maximumValue={spoken.length - 1}
    step={1}
    tapToSeek
    onValueChange={onChange}
    minimumTrackTintColor="transparent"
    maximumTrackTintColor="transparent"
    thumbTintColor={colors.text}
    style={{ height: space.target }}
  />
);
