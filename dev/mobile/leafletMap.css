/* A string bed stands in for the streets. The z-index keeps Leaflet's layers under the app's. */
.map-ground.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  --string: color-mix(in srgb, currentColor 55%, transparent) 1px, transparent 1px;
  background-image: linear-gradient(var(--string)), linear-gradient(90deg, var(--string));
  background-size: 28px 28px;
}

.map-placed {
  display: grid;
  width: max-content;
  max-width: 84px;
  transform: translate(-50%, -50%);
}
