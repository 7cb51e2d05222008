import './scrubber.css';

/**
 * The library's own web slider has no keys and no spoken value.
 * @type {typeof import('./Scrubber').Scrubber}
 */
export const Scrubber = ({ label, index, spoken, onChange }) => (
  <input
    type="range"
    className="scrubber"
    aria-label={label}
    aria-valuetext={spoken[index]}
    min={0}
    max={spoken.length - 1}
    value={index}
    onChange={({ target }) => onChange(target.valueAsNumber)}
  />
);
