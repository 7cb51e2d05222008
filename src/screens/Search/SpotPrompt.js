/** @import { Spot } from '../../services/places/spots' */
import { NamePrompt } from '../../components/NamePrompt';
import { ADDITIONS } from '../../services/places/changes';
import { saveSpot } from '../../services/places/spots';
import { useTopic } from '../messages';
import { useShowHome } from '../routes';

/** @param {{ spot: Spot, onClose: () => void }} props */
export function SpotPrompt({ spot, onClose }) {
  const showHome = useShowHome();
  return (
    <NamePrompt
      title="Name this spot"
      initial={spot.suggestion ?? ''}
      placeholder={spot.name}
      failure={useTopic(ADDITIONS).at(-1)?.text}
      onSave={(name) => saveSpot(spot, name).then(showHome)}
      onClose={onClose}
    />
  );
}
