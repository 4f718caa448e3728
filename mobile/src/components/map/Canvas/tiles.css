/* Leaflet's own blend mode draws white hairlines between tiles at half zooms once an overlay is present. */
div.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
