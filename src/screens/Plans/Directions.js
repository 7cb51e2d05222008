/** @import { Plan } from '../../services/contract/plans.js' */
import { Options } from '../../components/Options';
import { ACTIVITIES } from '../../services/weather/plans/activities.js';
import { limitsOf } from '../../services/weather/plans/ownLimits.js';
import { compassPoint } from '../../services/weather/units.js';
import { Label } from './Label';

const POINTS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'].map(
  (spoken, index) => ({ value: index * 45, name: compassPoint(index * 45), spoken }),
);

/**
 * Where a journey leads, or where a sailor's wind may come from.
 * @param {{ plan: Plan, onChange: (changes: Partial<Plan>) => void }} props
 */
export function Directions({ plan, onChange }) {
  const { activity, heading, directions } = plan;
  if (ACTIVITIES[activity].isJourney) {
    return (
      <>
        <Label title="Heading, to tell a headwind from a tailwind" />
        <Options
          label="Heading"
          role="radio"
          options={[{ value: null, name: 'Any' }, ...POINTS]}
          chosen={[heading]}
          onPress={(point) => onChange({ heading: point })}
        />
      </>
    );
  }

  /** @param {number | null} point */
  function toggle(point) {
    const others = directions.filter((each) => each !== point);
    const isAdded = point !== null && others.length === directions.length;
    onChange({
      directions: isAdded ? [...others, point].sort((a, b) => a - b) : point === null ? [] : others,
    });
  }

  return (
    limitsOf(plan).calm && (
      <>
        <Label title="Wind from" />
        <Options
          label="Wind from"
          role="checkbox"
          options={[{ value: null, name: 'Any' }, ...POINTS]}
          chosen={directions.length > 0 ? directions : [null]}
          onPress={toggle}
        />
      </>
    )
  );
}
