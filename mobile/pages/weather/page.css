main {
  height: 100%;
}

/* Muted, so that the map hardly shifts the colours over it, and its sea cannot be taken for rain. */
.leaflet-tile-pane {
  filter: saturate(0.35) brightness(0.85) contrast(2);
}
