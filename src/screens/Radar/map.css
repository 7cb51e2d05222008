.radar-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #131c2e;
}

/* Leaflet adds overlapping tiles together, which draws a bright seam through see-through ones. */
.radar-map.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
