/** @import { Spot } from '../../services/places/spots' */
import { NamePrompt } from '../../components/NamePrompt';
import { useMessageAbout } from '../../services/messages';
import { ADDITIONS } from '../../services/places/changes';
import { saveSpot } from '../../services/places/spots';
import { useShowHome } from '../routes';

/** @param {{ spot: Spot, onClose: () => void }} props */
export function SpotPrompt({ spot, onClose }) {
  const showHome = useShowHome();
  return (
    <NamePrompt
      title="Name this spot"
      initial={spot.suggestion ?? ''}
      placeholder={spot.name}
      failure={useMessageAbout(ADDITIONS)}
      onSave={(name) => saveSpot(spot, name).then(showHome)}
      onClose={onClose}
    />
  );
}
