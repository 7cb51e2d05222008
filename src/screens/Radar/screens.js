// Loaded as one, so that the map's code is in neither the first file that a browser fetches nor two later ones.
export { Pin } from './Pin';
export { Radar } from './Radar';
