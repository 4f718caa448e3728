main {
  height: 100%;
}

/* Muted, so that the map hardly shifts the colours over it, and its sea cannot be taken for rain. */
.leaflet-tile-pane {
  filter: saturate(0.35) brightness(0.85) contrast(2);
}

/* Thumb-sized, and halfway down, clear of a notch and of the app's own controls. */
.leaflet-top.leaflet-left {
  top: calc(50% - 60px);
}

.leaflet-container .leaflet-bar a[role='button'] {
  width: 48px;
  height: 48px;
  line-height: 48px;
}
