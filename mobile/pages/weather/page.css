main {
  height: 100%;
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
