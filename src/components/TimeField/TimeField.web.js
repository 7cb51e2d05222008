import { useState } from 'react';
import { colors, space } from '../theme';

const STYLE = {
  minHeight: space.target,
  maxWidth: '100%',
  boxSizing: /** @type {const} */ ('border-box'),
  padding: '0 10px',
  border: 0,
  borderRadius: 12,
  background: colors.track,
  color: colors.text,
  colorScheme: 'dark',
  font: '600 min(1rem, 32px) -apple-system, Inter, system-ui, sans-serif',
};

/** @type {typeof import('./TimeField').TimeField} */
export function TimeField({ label, time, onChange }) {
  // While a part of it is being retyped, the browser's field has no value.
  const [isBlank, setBlank] = useState(false);
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={isBlank ? '' : time}
      onChange={({ target: { value } }) => {
        setBlank(!value);
        if (value) onChange(value);
      }}
      onBlur={() => setBlank(false)}
      style={STYLE}
    />
  );
}
