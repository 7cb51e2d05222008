import { useDeferredValue } from 'react';

/**
 * What need not be in a screen's first frame. Its parent is not drawn again when it comes.
 * @param {{ children: import('react').ReactNode, meanwhile?: import('react').ReactNode }} props
 */
export const Later = ({ children, meanwhile = null }) =>
  useDeferredValue(true, false) ? children : meanwhile;
