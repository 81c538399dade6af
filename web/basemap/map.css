.maplibregl-map .maplibregl-ctrl-bottom-left {
  bottom: var(--covered-bottom, 0);
  z-index: 0;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin: 0 0 2px 16px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--page);
  color: #565b64;
  font:
    10px/16px PublicSans-Regular,
    sans-serif;
}

.maplibregl-map[data-scheme='dark'] .maplibregl-ctrl.maplibregl-ctrl-attrib {
  color: #a6abb5;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}

/* Before its first tile the map is all sea. */
.maplibregl-map:not([data-has-tiles]) .maplibregl-canvas {
  opacity: 0;
}

.maplibregl-canvas:focus-visible {
  outline-offset: -2px;
}
