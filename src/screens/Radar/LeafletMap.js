'use dom';
// On a phone this file runs in a web view, and its props cross to it as JSON.
import 'leaflet/dist/leaflet.css';
import './map.css';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { ZOOMS } from '../../services/contract/limits.js';
import { createAnimation, createLayer } from './tileLayers';

/** A street's width. Only a base map has anything to show that close. */
const CLOSEST_FOR_A_PIN = 17;

/** @typedef {{ ids: string[], shown?: string }} Frames */

/**
 * @typedef {object} Props
 * @property {{ lat: number, lon: number }} place
 * @property {string | null} tiles The signed address.
 * @property {string | null} baseMap
 * @property {Frames} rain
 * @property {Frames} clouds
 * @property {{ count: number, zoomBy: number }} move Done whenever its count changes. With no zoom, it goes back to the place.
 * @property {number} [retries] Whenever it changes, the tiles that failed are asked for again.
 * @property {(layer: 'rain' | 'clouds', states: Record<string, 'ready' | 'failed'>) => Promise<void>} [onStates]
 * @property {{ shape: number[][][][], color: string }[]} [outlines] Of official warnings.
 * @property {(point: { lat: number, lon: number }) => Promise<void>} [onPick] Given this, the map is for choosing the point at its middle.
 * @property {import('expo/dom').DOMProps} [dom]
 */

/**
 * @param {HTMLElement} element
 * @param {() => Props} props
 */
function createMap(element, props) {
  const { place, onPick } = props();
  const map = L.map(element, {
    center: [place.lat, place.lon],
    zoom: onPick ? ZOOMS.closest : ZOOMS.sharpest + 1,
    minZoom: ZOOMS.widest,
    maxZoom: ZOOMS.closest,
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    worldCopyJump: true,
    maxBounds: [
      [-85, -540],
      [85, 540],
    ],
  });
  const marker = L.circleMarker(map.getCenter(), {
    radius: 7,
    color: '#FFFFFF',
    weight: 3,
    fillColor: '#0F2450',
    fillOpacity: 1,
    interactive: false,
  });
  marker.addTo(map);
  if (onPick) {
    map.on('click', ({ latlng }) => map.panTo(latlng));
    // A change of the map's size ends a move that never began, with its centre rounded to a pixel.
    let hasBegun = false;
    map.on('movestart', () => (hasBegun = true));
    map.on('moveend', () => {
      if (!hasBegun) return;
      hasBegun = false;
      const { lat, lng } = map.getCenter().wrap();
      props().onPick?.({ lat: Number(lat.toFixed(5)), lon: Number(lng.toFixed(5)) });
    });
  }

  /**
   * @param {string} id
   * @param {L.Coords} address
   */
  const urlOf = (id, { z, x, y }) => `${props().tiles}/${id}/${z}/${x}/${y}`;

  /**
   * @param {'rain' | 'clouds'} name
   * @param {L.TileLayerOptions & { opacity: number }} options
   */
  const animation = (name, options) =>
    createAnimation(map, urlOf, { ...options, className: name }, (states) =>
      props().onStates?.(name, states),
    );

  return {
    map,
    marker,
    urlOf,
    clouds: animation('clouds', { zIndex: 2, opacity: 0.6, maxNativeZoom: ZOOMS.sharpest - 1 }),
    rain: animation('rain', { zIndex: 3, opacity: 0.85, maxNativeZoom: ZOOMS.sharpest }),
  };
}

/** @param {Props} props */
export default function LeafletMap(props) {
  const { place, tiles, baseMap, rain, clouds, outlines = [], move, retries, onPick } = props;
  const latest = useRef(props);
  const element = useRef(/** @type {HTMLDivElement | null} */ (null));
  const [view, setView] = useState(/** @type {ReturnType<typeof createMap> | null} */ (null));
  useEffect(() => void (latest.current = props));

  useEffect(() => {
    const container = /** @type {HTMLDivElement} */ (element.current);
    const created = createMap(container, () => latest.current);
    // The screen is laid out after the map is made, and again when the controls under it change.
    const sizes = new ResizeObserver(() => container.clientHeight > 0 && created.map.invalidateSize());
    sizes.observe(container);
    setView(created);
    return () => {
      sizes.disconnect();
      for (const { show } of [created.rain, created.clouds]) show([], undefined);
      created.map.remove();
    };
  }, []);

  const closest = onPick && baseMap ? CLOSEST_FOR_A_PIN : ZOOMS.closest;
  useEffect(() => void view?.map.setMaxZoom(closest), [view, closest]);

  const hasTiles = tiles !== null;
  useEffect(() => {
    if (!view || !hasTiles) return;
    /** @type {(id: string, zIndex: number) => ReturnType<typeof createLayer>} */
    const drawn = (id, zIndex) =>
      createLayer(
        (address) => view.urlOf(id, address),
        { zIndex },
        () => {},
      );
    const layers = baseMap
      ? [L.tileLayer(baseMap, { zIndex: 1 })]
      : [drawn('land', 1).layer, drawn('outlines', 4).layer, drawn('names', 5).layer];
    layers.forEach((layer) => layer.addTo(view.map));
    return () => layers.forEach((layer) => layer.remove());
  }, [view, hasTiles, baseMap]);

  useEffect(() => view?.rain.show(rain.ids, rain.shown), [view, rain]);
  useEffect(() => view?.clouds.show(clouds.ids, clouds.shown), [view, clouds]);
  useEffect(() => [view?.rain, view?.clouds].forEach((animation) => animation?.retry()), [view, retries]);

  // On a phone every prop is a new object at each frame, so the outlines are compared as text.
  const outlinesText = JSON.stringify(outlines);
  useEffect(() => {
    if (!view) return;
    /** @type {typeof outlines} */
    const areas = JSON.parse(outlinesText);
    const drawn = areas.map(({ shape, color }) =>
      L.polygon(L.GeoJSON.coordsToLatLngs(shape, 2), {
        color,
        weight: 2,
        fillOpacity: 0.08,
        interactive: false,
        className: 'warning-area',
      })
        .addTo(view.map)
        .bringToBack(),
    );
    return () => drawn.forEach((polygon) => polygon.remove());
  }, [view, outlinesText]);

  useEffect(() => {
    view?.marker.setLatLng([place.lat, place.lon]);
    view?.map.panTo([place.lat, place.lon]);
  }, [view, place.lat, place.lon]);

  useEffect(() => {
    if (!view || move.count === 0) return;
    if (move.zoomBy) view.map.setZoom(view.map.getZoom() + move.zoomBy, { animate: false });
    else view.map.setView(view.marker.getLatLng(), ZOOMS.sharpest + 1, { animate: false });
  }, [view, move.count, move.zoomBy]);

  return (
    <div
      ref={element}
      className="radar-map"
      role="group"
      aria-label={onPick ? 'Map' : 'Radar map'}
      data-testid="map"
    />
  );
}
